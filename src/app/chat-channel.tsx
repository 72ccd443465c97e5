export { ChannelEditScreen as default } from '../chat/ChannelEditScreen';
