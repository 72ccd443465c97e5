export { PipDesignerScreen as default } from '../pip/PipDesignerScreen';
