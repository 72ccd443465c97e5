import { createContext } from 'react';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Chat } from '../chat/chat';
import type { CommandSettings } from './command-settings';

interface Dependencies {
  chat: Pick<Chat, 'channels'>;
  chatCommands: StoredDocument<CommandSettings>;
}

export const ChatCommandsContext = createContext<Dependencies | undefined>(undefined);
