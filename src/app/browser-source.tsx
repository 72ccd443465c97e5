export { SourceEditScreen as default } from '../features/browser-sources/SourceEditScreen';
