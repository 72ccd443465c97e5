export { BackupScreen as default } from '../shell/settings/BackupScreen';
