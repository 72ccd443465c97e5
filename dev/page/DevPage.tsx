import './page.css';
import './controls/controls.css';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { kebabCase, mapKeys } from 'es-toolkit';
import { useFonts } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { colors, fonts } from '../../src/ui/theme';
import type { PhoneHandle } from '../phone/phone-handle';
import { ActivityPanel } from './ActivityPanel';
import { CaptureControls } from './controls/CaptureControls';
import { ChatControls } from './controls/ChatControls';
import { MoblinkControls } from './controls/MoblinkControls';
import { NetworkControls } from './controls/NetworkControls';
import { OverlayControls } from './controls/OverlayControls';
import { PhoneControls } from './controls/PhoneControls';
import { LocalReceiverButton } from './LocalReceiverButton';
import { PhoneFrame } from './PhoneFrame';
import { Viewer } from './Viewer';

const THEME_VARIABLES = mapKeys({ ...colors, ...fonts }, (_value, name) => `--${kebabCase(name)}`);

export default function DevPage(): ReactElement {
  useFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold });
  const [phone, setPhone] = useState<PhoneHandle>();
  const isPhoneOnly = new URLSearchParams(location.search).has('phone-only');

  return (
    <div className="dev-page" style={THEME_VARIABLES}>
      <main>
        <PhoneFrame onPhoneChange={setPhone} />
        {!isPhoneOnly && (
          <div className="monitors">
            <Viewer />
            {phone && <ActivityPanel activity={phone.activity} />}
          </div>
        )}
      </main>
      {!isPhoneOnly && (
        <aside>
          <header>
            <h1>IRL Streaming</h1>
            {phone ? <LocalReceiverButton phone={phone} /> : <p>Starting the app…</p>}
          </header>
          <h2>Environment</h2>
          <NetworkControls />
          <MoblinkControls />
          <ChatControls phone={phone} />
          <OverlayControls phone={phone} />
          <CaptureControls />
          <PhoneControls />
        </aside>
      )}
    </div>
  );
}
