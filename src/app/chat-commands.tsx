export { ChatCommandsScreen as default } from '../features/chat-commands/ChatCommandsScreen';
