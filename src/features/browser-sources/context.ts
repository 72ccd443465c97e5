import { createContext } from 'react';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Views } from '../../services/services';
import type { Buttons } from '../../stream/commands/buttons';
import type { Settings } from '../../stream/settings';
import type { WebLayers } from '../../stream/web-layers';
import type { BrowserSources } from './browser-sources';

interface Dependencies {
  browserSources: BrowserSources;
  buttons: Pick<Buttons, 'toggleOverlay'>;
  offlineSourceIds: ReadonlyStore<string[]>;
  settings: ReadonlyStore<Settings>;
  views: Views;
  webLayers: WebLayers;
}

export const BrowserSourcesContext = createContext<Dependencies | undefined>(undefined);
