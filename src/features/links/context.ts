import { createContext } from 'react';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Settings } from '../../stream/settings';
import type { DataBudget } from './data-budget';

interface Dependencies {
  dataBudget: DataBudget;
  settings: ReadonlyStore<Settings>;
}

export const LinksContext = createContext<Dependencies | undefined>(undefined);
