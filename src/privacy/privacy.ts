import { createStore } from 'zustand/vanilla';
import type { AppContext } from '../runtime/app-context';
import { type ReadonlyStore, watchDerived } from '../state/store';
import { getFrameSize } from '../stream/frame-size';
import { getFullFrame } from '../stream/scene';
import type { WebLayer, WebLayers } from '../web-layers/web-layers';
import { PRIVACY_CARD_HTML } from './privacy-card';

export const PRIVACY_CARD_ID = 'privacy-card';

export interface PrivacyState {
  isEnabled: boolean;
}

/** While enabled, the scene holds only the card and the microphone is muted. */
export interface Privacy extends ReadonlyStore<PrivacyState> {
  setEnabled(isEnabled: boolean): void;
}

export function createPrivacy({ settings, session }: AppContext, webLayers: WebLayers): Privacy {
  const store = createStore<PrivacyState>(() => ({ isEnabled: false }));

  function createCardLayer(): WebLayer {
    const size = getFrameSize(settings.getState());
    return {
      page: { id: PRIVACY_CARD_ID, html: PRIVACY_CARD_HTML, ...size },
      frame: getFullFrame(size),
      opacity: 1,
      zIndex: 0,
    };
  }

  // The card is rendered in advance, so it is ready for the frame after the tap.
  watchDerived([settings], createCardLayer, webLayers.setLayer);
  session.events.on('longOutage', () => store.setState({ isEnabled: true }));

  return { ...store, setEnabled: (isEnabled) => store.setState({ isEnabled }) };
}
