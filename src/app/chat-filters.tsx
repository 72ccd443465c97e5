export { FiltersScreen as default } from '../features/chat/FiltersScreen';
