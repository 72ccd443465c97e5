export { DestinationsScreen as default } from '../../features/destinations/DestinationsScreen';
