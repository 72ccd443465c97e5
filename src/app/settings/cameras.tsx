export { CameraSettingsScreen as default } from '../../shell/settings/GroupScreens';
