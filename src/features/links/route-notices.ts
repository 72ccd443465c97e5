import type { LinkStat } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Environment } from '../../stream/environment';
import type { NoticeSource } from '../../stream/notices/notice';
import type { Session } from '../../stream/session';
import type { FailureCause } from '../../stream/session-machine';

/** Stats arrive once a second. A shorter fault is usually a gap in coverage. */
const MIN_FAULT_STATS_COUNT = 10;
const UNREACHABLE_CAUSES: (FailureCause | undefined)[] = [
  'noNetwork',
  'unknownHost',
  'noResponse',
  'allLinksDown',
];

interface Dependencies {
  fallbackNetworkId: ReadonlyStore<string | undefined>;
  session: Pick<Session, 'status' | 'stats' | 'events'>;
  environment: ReadonlyStore<Pick<Environment, 'networks'>>;
}

/** False while a relay works, because it may be reached over that Wi-Fi. */
function isOnlyWifiDead(links: LinkStat[]): boolean {
  const upTypes = links.filter((link) => link.up).map((link) => link.type);
  const isWifiDead = links.some((link) => link.type === 'wifi' && link.lossPct === 100);
  return isWifiDead && upTypes.length > 0 && !upTypes.includes('relay');
}

/** Faults of the phone's default route, which only its system settings can change. */
export function createRouteNotices({ session, environment, fallbackNetworkId }: Dependencies): NoticeSource {
  const isBonding = createStore(() => false);
  const isWifiFaultSustained = createStore(() => false);
  let faultStatsCount = 0;

  session.events.on('starting', (server) => isBonding.setState('bonding' in server && server.bonding));
  session.stats.subscribe(({ links }) => {
    faultStatsCount = isOnlyWifiDead(links) ? faultStatsCount + 1 : 0;
    isWifiFaultSustained.setState(faultStatsCount >= MIN_FAULT_STATS_COUNT);
  });

  return {
    listConditions: () => {
      const { networks } = environment.getState();
      const defaultNetwork = networks.find((network) => network.isDefault);
      const isBehindVpn = networks.length > 0 && !defaultNetwork;
      const isUnreachable = UNREACHABLE_CAUSES.includes(session.status.getState().cause);
      const isChatOnWifi = defaultNetwork?.type === 'wifi' && !fallbackNetworkId.getState();
      return [
        isBehindVpn &&
          isUnreachable && { code: isBonding.getState() ? 'vpnPreventsBonding' : 'vpnLimitsLinks' },
        isChatOnWifi && isWifiFaultSustained.getState() && { code: 'wifiDead' },
      ];
    },
  };
}
