export { DestinationsScreen as default } from '../../destinations/DestinationsScreen';
