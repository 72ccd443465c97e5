export { RemoteSettingsScreen as default } from '../../shell/settings/GroupScreens';
