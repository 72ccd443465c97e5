export { SparePhonesScreen as default } from '../../features/moblink/screens/SparePhonesScreen';
