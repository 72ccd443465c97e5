export { DestinationEditScreen as default } from '../../features/destinations/edit/DestinationEditScreen';
