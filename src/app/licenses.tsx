export { LicensesScreen as default } from '../licenses/LicensesScreen';
