export { PairingFormScreen as default } from '../../features/moblink/screens/PairingFormScreen';
