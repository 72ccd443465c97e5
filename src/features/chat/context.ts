import { createContext } from 'react';
import type { Views } from '../../services/services';
import type { Chat } from './chat';

interface Dependencies {
  chat: Chat;
  views: Views;
  showToast(message: string): void;
}

export const ChatContext = createContext<Dependencies | undefined>(undefined);
