import { createContext } from 'react';
import type { Speech } from './speech';

interface Dependencies {
  speech: Speech;
}

export const SpeechContext = createContext<Dependencies | undefined>(undefined);
