import { createContext } from 'react';
import type { PrivacyCard } from './privacy-card';

interface Dependencies {
  privacyCard: PrivacyCard;
}

export const PrivacyContext = createContext<Dependencies | undefined>(undefined);
