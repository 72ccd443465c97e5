export { RecordingsScreen as default } from '../features/recording/RecordingsScreen';
