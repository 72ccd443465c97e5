import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Notices } from '../../stream/notices/notices';
import { watchLocalNetworks } from './common/local-networks';
import {
  loadMoblinkSettings,
  type MoblinkSettings,
  type SettingsDependencies,
} from './common/moblink-settings';
import { createMoblinkNotices } from './moblink-notices';
import { loadRelay, type Relay, type RelayDependencies } from './relay/relay';
import { loadStreamer, type Streamer, type StreamerDependencies } from './streamer/streamer';

/** Bonding through spare phones. Both roles are off until the user enables them. */
export interface Moblink {
  settings: StoredDocument<MoblinkSettings>;
  streamer: Streamer;
  relay: Relay;
}

type Dependencies = SettingsDependencies & StreamerDependencies & RelayDependencies & { notices: Notices };

export async function loadMoblink(dependencies: Dependencies): Promise<Moblink> {
  const settings = await loadMoblinkSettings(dependencies);
  const localNetworks = watchLocalNetworks(
    dependencies,
    () => settings.getState().isServerEnabled || settings.getState().isRelayEnabled,
  );
  const streamer = await loadStreamer(dependencies, settings, localNetworks);
  const relay = await loadRelay(dependencies, settings, localNetworks);
  dependencies.notices.addSource(createMoblinkNotices({ ...dependencies, streamer, relay }));
  return { settings, streamer, relay };
}
