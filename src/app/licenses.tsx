export { LicensesScreen as default } from '../shell/licenses/LicensesScreen';
