import { noop } from 'es-toolkit';
import type { DeviceLayer, DeviceListener, WebLayerConfig } from 'stream-engine';
import { createCanvasContext } from './canvas';
import type { SourceImage } from './paint-scene';
import { type OpenPage, openWebPage, type PageListener } from './web-page';

type WebLayerHost = Pick<
  DeviceLayer,
  'openWebLayer' | 'setWebLayerRate' | 'closeWebLayer' | 'runWebLayerScript'
>;

function openImage(config: WebLayerConfig, { onStatus }: PageListener): OpenPage {
  const context = createCanvasContext(config);
  const image = new Image();
  image.onload = () => {
    context.drawImage(image, 0, 0, config.widthPx, config.heightPx);
    onStatus('loaded', 0);
  };
  image.onerror = () => onStatus('failed', 0);
  image.src = `data:image/jpeg;base64,${config.imageBase64}`;
  return {
    canvas: context.canvas,
    setRate: noop,
    runScript: noop,
    close: () => Object.assign(image, { onload: null, onerror: null }),
  };
}

export function createWebLayerHost(
  sources: Map<string, SourceImage>,
  getListener: () => DeviceListener | undefined,
): WebLayerHost {
  const pages = new Map<string, OpenPage>();
  return {
    openWebLayer: (config, policy) => {
      const { id } = config;
      const listener: PageListener = {
        onMessage: (text) => getListener()?.onWebLayerMessage(id, text),
        onStatus: (status, httpStatus) => {
          if (status === 'loaded') sources.set(id, page.canvas);
          getListener()?.onWebLayerStatus(id, status, httpStatus);
        },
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
      sources.delete(id);
    },
    runWebLayerScript: (id, script) => pages.get(id)?.runScript(script),
  };
}
