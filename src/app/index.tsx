export { LiveScreen as default } from '../shell/live/LiveScreen';
