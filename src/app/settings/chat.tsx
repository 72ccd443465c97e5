export { ChatSettingsScreen as default } from '../../shell/settings/GroupScreens';
