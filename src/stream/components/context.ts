import { createContext } from 'react';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Views } from '../../services/services';
import type { Commands } from '../commands/commands';
import type { Compositor } from '../compositor';
import type { Notices } from '../notices/notices';
import type { Session } from '../session';
import type { Settings } from '../settings';

interface Dependencies {
  commands: Commands;
  compositor: Compositor;
  notices: Notices;
  session: Session;
  settings: StoredDocument<Settings>;
  views: Views;
}

/** For the components and hooks that several features share. */
export const StreamContext = createContext<Dependencies | undefined>(undefined);
