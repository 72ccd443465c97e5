import { transfer } from 'comlink';
import { noop } from 'es-toolkit';
import type { DeviceLayer, DeviceListener, WebLayerConfig } from 'stream-engine';
import { createCanvasContext } from './canvas';
import { mediaWorker } from './media-client';
import { type OpenPage, openWebPage, type PageListener } from './web-page';

type WebLayerHost = Pick<
  DeviceLayer,
  'openWebLayer' | 'setWebLayerRate' | 'closeWebLayer' | 'runWebLayerScript'
>;

function openImage(config: WebLayerConfig, { onFrame, onStatus }: PageListener): OpenPage {
  const context = createCanvasContext(config);
  const image = new Image();
  image.onload = () => {
    context.drawImage(image, 0, 0, config.widthPx, config.heightPx);
    onFrame(context.canvas.transferToImageBitmap());
    onStatus('loaded', 0);
  };
  image.onerror = () => onStatus('failed', 0);
  image.src = `data:image/jpeg;base64,${config.imageBase64}`;
  return {
    setRate: noop,
    runScript: noop,
    close: () => Object.assign(image, { onload: null, onerror: null }),
  };
}

export function createWebLayerHost(getListener: () => DeviceListener | undefined): WebLayerHost {
  const pages = new Map<string, OpenPage>();
  return {
    openWebLayer: (config, policy) => {
      const { id } = config;
      const listener: PageListener = {
        onFrame: (bitmap) => void mediaWorker.setLayerFrame(id, transfer(bitmap, [bitmap])),
        onMessage: (text) => getListener()?.onWebLayerMessage(id, text),
        onStatus: (status, httpStatus) => getListener()?.onWebLayerStatus(id, status, httpStatus),
      };
      pages.get(id)?.close();
      const page = config.imageBase64
        ? openImage(config, listener)
        : openWebPage({ config, policy }, listener);
      pages.set(id, page);
    },
    setWebLayerRate: (id, fps) => pages.get(id)?.setRate(fps),
    closeWebLayer: (id) => {
      pages.get(id)?.close();
      pages.delete(id);
      void mediaWorker.setLayerFrame(id);
    },
    runWebLayerScript: (id, script) => pages.get(id)?.runScript(script),
  };
}
