export { PrivacyPolicyScreen as default } from '../shell/privacy-policy/PrivacyPolicyScreen';
