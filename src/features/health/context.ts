import { createContext } from 'react';
import type { ReadonlyStore } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import type { SessionStats } from '../../stream/session';
import type { LinkList } from '../links/link-list';
import type { Timeline } from './timeline';

interface Dependencies {
  links: LinkList;
  statsHistory: ReadonlyStore<SessionStats[]>;
  system: Pick<SystemService, 'shareText'>;
  timeline: Timeline;
}

export const HealthContext = createContext<Dependencies | undefined>(undefined);
