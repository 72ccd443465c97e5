export { PlacementScreen as default } from '../features/browser-sources/PlacementScreen';
