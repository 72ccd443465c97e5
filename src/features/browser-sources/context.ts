import { createContext } from 'react';
import type { Views } from '../../services/services';
import type { Buttons } from '../../stream/commands/buttons';
import type { WebLayers } from '../../stream/web-layers';
import type { BrowserSources } from './browser-sources';

interface Dependencies {
  browserSources: BrowserSources;
  buttons: Pick<Buttons, 'setOverlay'>;
  views: Views;
  webLayers: WebLayers;
}

export const BrowserSourcesContext = createContext<Dependencies | undefined>(undefined);
