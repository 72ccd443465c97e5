export { PairingScanScreen as default } from '../../features/moblink/screens/PairingScanScreen';
