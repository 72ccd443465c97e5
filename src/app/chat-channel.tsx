export { ChannelEditScreen as default } from '../features/chat/ChannelEditScreen';
