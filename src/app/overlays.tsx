export { OverlaysScreen as default } from '../overlays/OverlaysScreen';
