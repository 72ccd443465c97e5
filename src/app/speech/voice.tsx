export { VoiceScreen as default } from '../../features/speech/VoiceScreen';
