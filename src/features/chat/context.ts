import { createContext } from 'react';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Views } from '../../services/services';
import type { Chat } from './chat';

interface Dependencies {
  chat: Chat;
  privacy: ReadonlyStore<{ isEnabled: boolean }>;
  views: Views;
  showToast(message: string): void;
}

export const ChatContext = createContext<Dependencies | undefined>(undefined);
