export { DestinationEditScreen as default } from '../../destinations/edit/DestinationEditScreen';
