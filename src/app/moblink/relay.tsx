export { RelayScreen as default } from '../../features/moblink/screens/RelayScreen';
