export { OverlaysScreen as default } from '../shell/overlays/OverlaysScreen';
