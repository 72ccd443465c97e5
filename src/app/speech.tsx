export { SpeechScreen as default } from '../features/speech/SpeechScreen';
