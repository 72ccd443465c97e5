export { HeatSettingsScreen as default } from '../../shell/settings/GroupScreens';
