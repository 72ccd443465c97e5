import { once } from 'es-toolkit';
import type { DeviceEvents } from 'stream-engine';
import { z } from 'zod';
import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
} from '../../lib/storage/stored-document';
import type { WebPage } from '../../services/services';
import { PRIVACY_CARD_ID } from '../../stream/compositor';
import { getFrameSize } from '../../stream/frame-size';
import { createGraphicPage } from '../../stream/graphic/graphic';
import type { Settings } from '../../stream/settings';
import { parsePageReport } from '../../stream/web/web-page';
import type { WebLayers } from '../../stream/web-layers';
import { type CardDesign, cardDesignSchema, createCardGraphic } from './card-design';

const storedCardSchema = cardDesignSchema.extend({
  /** Counts the saved designs. */
  revision: z.int(),
  rendering: z.object({ imageKey: z.string(), imageBase64: z.string() }).nullable(),
});

const PRIVACY_CARD_DOCUMENT: DocumentDefinition<z.infer<typeof storedCardSchema>> = {
  name: 'privacyCard',
  schema: storedCardSchema,
  defaults: { text: 'Be right back', image: null, revision: 0, rendering: null },
};

export interface PrivacyCard extends ReadonlyStore<CardDesign> {
  saveDesign(design: CardDesign): Promise<boolean>;
  /** Opens the card's layer in advance, so that it is ready for the frame after the tap. */
  startLayer(webLayers: WebLayers): void;
}

interface Dependencies extends DocumentDependencies {
  deviceEvents: DeviceEvents;
  settings: ReadonlyStore<Settings>;
}

/** A page draws each design once. From then on the layer is the stored image, which needs no web view. */
export async function loadPrivacyCard(dependencies: Dependencies): Promise<PrivacyCard> {
  const { deviceEvents, settings } = dependencies;
  const card = await loadDocument(dependencies, PRIVACY_CARD_DOCUMENT);
  const getImageKey = (): string => `${card.getState().revision} ${settings.getState().orientation}`;
  // Once, so that a device which decodes no image does not draw the card in a loop.
  const discardDamagedImage = once(() => card.update({ rendering: null }));

  function createPage(): WebPage {
    const { rendering, ...design } = card.getState();
    const imageKey = getImageKey();
    // One image serves every resolution.
    const size = getFrameSize({ ...settings.getState(), resolution: '1080p' });
    if (rendering?.imageKey === imageKey)
      return { id: PRIVACY_CARD_ID, imageBase64: rendering.imageBase64, ...size };
    return createGraphicPage(PRIVACY_CARD_ID, { ...createCardGraphic(design), imageKey }, size);
  }

  function storeImage(id: string, text: string): void {
    const report = id === PRIVACY_CARD_ID ? parsePageReport(text) : undefined;
    if (report && 'imageKey' in report && report.imageKey === getImageKey())
      void card.update({ rendering: report });
  }

  return {
    ...card,
    saveDesign: (design) =>
      card.update({ ...design, revision: card.getState().revision + 1, rendering: null }),
    startLayer: (webLayers) => {
      deviceEvents.on('onWebLayerMessage', storeImage);
      webLayers.subscribe(({ [PRIVACY_CARD_ID]: layer }) => {
        if (layer?.status === 'failed' && layer.page.imageBase64) void discardDamagedImage();
      });
      watchDerived(createPage, (page) => webLayers.setLayer({ page, opacity: 1, zIndex: 0, isStatic: true }));
    },
  };
}
