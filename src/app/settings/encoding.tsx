export { EncodingSettingsScreen as default } from '../../shell/settings/GroupScreens';
