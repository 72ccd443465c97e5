export { SourceEditScreen as default } from '../browser-sources/SourceEditScreen';
