export { buildCore as setup } from '../../dev/core/build';
