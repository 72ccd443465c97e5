export { ImportScreen as default } from '../../destinations/import/ImportScreen';
