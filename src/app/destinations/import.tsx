export { ImportScreen as default } from '../../features/destinations/import/ImportScreen';
