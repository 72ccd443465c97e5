export { PhoneCheckScreen as default } from '../features/diagnostics/PhoneCheckScreen';
