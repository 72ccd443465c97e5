import { expect, test } from 'vitest';
import { createStore } from '../../lib/state/store';
import { trackLocalPeers } from './local-peers';

test.each([
  ['ws://192.168.1.20:4455', true],
  ['ws://[fd00::20]:4455', true],
  ['ws://desktop:4455', true],
  ['ws://Desktop.Local:4455', true],
  ['ws://203.0.113.7:4455', false],
  ['ws://[2001:db8::7]:4455', false],
  ['wss://obs.example.com:443/desktop.local', false],
  [undefined, false],
])('an OBS at %s sets hasLocalPeer to %s', (url, expected) => {
  const hasLocalPeer = createStore(() => !expected);
  const obs = { config: createStore(() => url && { url }) };
  trackLocalPeers({ hasLocalPeer, isRelayEnabled: createStore(() => false), obs });
  expect(hasLocalPeer.getState()).toBe(expected);
});
