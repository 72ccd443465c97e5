export { RecordingsScreen as default } from '../recording/RecordingsScreen';
