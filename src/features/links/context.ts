import { createContext } from 'react';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Session } from '../../stream/session';
import type { Settings } from '../../stream/settings';
import type { DataBudget } from './data-budget';
import type { LinkList } from './link-list';

interface Dependencies {
  dataBudget: DataBudget;
  links: LinkList;
  session: Session;
  settings: ReadonlyStore<Settings>;
}

export const LinksContext = createContext<Dependencies | undefined>(undefined);
