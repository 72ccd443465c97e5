export { PrivacyCardScreen as default } from '../features/privacy/PrivacyCardScreen';
