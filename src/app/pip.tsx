export { PipDesignerScreen as default } from '../features/cameras/pip/PipDesignerScreen';
