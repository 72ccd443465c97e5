import { type ReactElement, useRef, useState } from 'react';
import type { WebTileProps } from '../../services/services';
import { createFrameScript, isAllowedUrl } from '../../stream/web/web-page';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { createTileSource } from './tile-page';

/** Web views do not zoom out further, so a transform shrinks a smaller tile the rest of the way. */
const MIN_PAGE_SCALE = 0.25;
const RESTART_DELAY_MS = 2000;

interface ScaledPageProps extends WebTileProps {
  libraries: PhoneLibraries;
  scale: number;
}

/** Without an `onMessage` handler, the page gets no bridge to the app. */
export function ScaledPage({ page, onLoad, libraries, scale }: ScaledPageProps): ReactElement {
  const { platform, WebView } = libraries;
  const { PixelRatio, View } = libraries.reactNative;
  const webView = useRef<InstanceType<typeof WebView>>(null);
  const [restartCount, setRestartCount] = useState(0);
  const scheduleRestart = (): void =>
    void setTimeout(() => setRestartCount(restartCount + 1), RESTART_DELAY_MS);
  const { widthPx, layoutWidthPx = widthPx } = page;
  const pageScale = Math.max(scale, (MIN_PAGE_SCALE * layoutWidthPx) / widthPx);
  const frameScript = `${createFrameScript(page, { scale: pageScale * PixelRatio.get() })};true;`;

  return (
    <View
      style={{
        width: page.widthPx * pageScale,
        height: page.heightPx * pageScale,
        transform: [{ scale: scale / pageScale }],
      }}
    >
      <WebView
        key={`${restartCount} ${frameScript}`}
        ref={webView}
        source={createTileSource(page, platform, onLoad !== undefined)}
        style={{ backgroundColor: 'transparent' }}
        // Android reaches only the main frame, and reliably only after the load.
        injectedJavaScript={platform === 'android' ? frameScript : undefined}
        injectedJavaScriptBeforeContentLoaded={platform === 'ios' ? frameScript : undefined}
        injectedJavaScriptBeforeContentLoadedForMainFrameOnly={platform === 'android'}
        // A URL outside this list would open in another app, so the callback does the filtering.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => isAllowedUrl(url)}
        onLoad={() => onLoad?.((script) => webView.current?.injectJavaScript(`${script};true;`))}
        onRenderProcessGone={scheduleRestart}
        onContentProcessDidTerminate={scheduleRestart}
        // The screen around the tile reports a failure, in the user's words.
        renderError={() => <View />}
        // On Android this option would delete the cookies of the stream's web layers too.
        incognito={platform === 'ios'}
        allowFileAccess={false}
        mediaCapturePermissionGrantType="deny"
        // On iOS the frame script mutes every frame.
        mediaPlaybackRequiresUserAction={platform === 'android'}
        allowsInlineMediaPlayback
        scrollEnabled={false}
        textZoom={100}
      />
    </View>
  );
}
