import { getLinkMode } from 'stream-engine';
import type { NoticeSource } from '../../stream/notices/notice';
import type { DataBudget } from '../links/data-budget';
import type { LinkList } from '../links/link-list';
import type { Relay } from './relay/relay';
import type { ConnectedRelay } from './streamer/connected-relays';
import { isRelayBatteryLow, isRelayHot } from './streamer/relay-health';
import type { Streamer } from './streamer/streamer';

interface Dependencies {
  dataBudget: DataBudget;
  links: LinkList;
  relay: Relay;
  streamer: Streamer;
}

export function createMoblinkNotices({ dataBudget, links, relay, streamer }: Dependencies): NoticeSource {
  function listHealthConditions({
    linkId,
    health,
  }: ConnectedRelay): ReturnType<NoticeSource['listConditions']> {
    const link = links.getState().find(({ id }) => id === linkId);
    if (!link?.isAvailable || getLinkMode(dataBudget.plan.getState().modes, link) === 'off') return [];
    return [
      isRelayHot(health) && { code: 'relayHot', name: link.name },
      isRelayBatteryLow(health) && { code: 'relayBatteryLow', name: link.name },
    ];
  }

  return {
    listConditions: () => [
      ...streamer.relays.getState().flatMap(listHealthConditions),
      relay.isEnabled.getState() && { code: 'relayEnabled' },
    ],
  };
}
