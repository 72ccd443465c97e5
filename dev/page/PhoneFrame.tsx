import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from '../../src/lib/state/use-store';
import { LARGE_FONT_SCALE } from '../environment/environment';
import { environmentStore, updateEnvironment } from '../environment/environment-store';
import { PHONE_FRAME_NAME, PHONE_READY_EVENT, type PhoneHandle } from '../phone/phone-handle';
import { getScreenGeometry } from '../phone/screen-geometry';
import { Button } from './controls/inputs';

/** The heading, the bezel and the page's padding. */
const RESERVED_HEIGHT_PX = 100;
const BEZEL_WIDTH_PX = 12;

export function PhoneFrame({
  onPhoneChange,
}: {
  onPhoneChange(phone: PhoneHandle | undefined): void;
}): ReactElement {
  const environment = useStore(environmentStore);
  const { fontScale, phoneSize, orientation } = environment;
  const { width, height, cornerRadius } = getScreenGeometry(environment);
  const zoom = Math.min(1, (useWindowDimensions().height - RESERVED_HEIGHT_PX) / height);
  const iframe = useRef<HTMLIFrameElement>(null);
  const [restartCount, setRestartCount] = useState(0);
  // The app reads the phone's capabilities at launch, so a change of one restarts it.
  const launchKey = [
    restartCount,
    environment.supportsConcurrentCameras,
    environment.supportsStabilization,
    environment.supportsHevc,
  ].join();

  useEffect(() => {
    const reportPhone = (): void => onPhoneChange(iframe.current?.contentWindow?.phone);
    window.addEventListener(PHONE_READY_EVENT, reportPhone);
    return () => window.removeEventListener(PHONE_READY_EVENT, reportPhone);
  }, [onPhoneChange]);

  return (
    <section aria-label="The app">
      <div className="pane-heading">
        <h2>The app</h2>
        <Button
          label="Rotate"
          onPress={() =>
            updateEnvironment({ orientation: orientation === 'portrait' ? 'landscape' : 'portrait' })
          }
        />
        <Button
          label={phoneSize === 'small' ? 'Larger' : 'Smaller'}
          onPress={() => updateEnvironment({ phoneSize: phoneSize === 'small' ? 'large' : 'small' })}
        />
        <Button
          label="2× text"
          isLatched={fontScale > 1}
          onPress={() => updateEnvironment({ fontScale: fontScale > 1 ? 1 : LARGE_FONT_SCALE })}
        />
        <Button label="Back" onPress={() => iframe.current?.contentWindow?.phone?.pressBackButton()} />
        <Button label="Restart" onPress={() => setRestartCount(restartCount + 1)} />
      </div>
      <div
        className={`phone ${phoneSize} ${orientation}`}
        style={{ borderRadius: cornerRadius + BEZEL_WIDTH_PX, zoom }}
        data-testid="phone"
      >
        <iframe
          key={launchKey}
          ref={iframe}
          name={PHONE_FRAME_NAME}
          title="The phone's screen"
          src="/"
          style={{ width, height, borderRadius: cornerRadius }}
        />
      </div>
    </section>
  );
}
