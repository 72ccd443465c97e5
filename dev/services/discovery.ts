import { noop } from 'es-toolkit';
import type { DiscoveryService } from '../../src/services/discovery-service';
import { watchEnvironment } from '../environment/environment-store';
import { NEARBY_STREAMER } from '../environment/moblink-peers';

const STREAMER = {
  id: 'nearby',
  name: 'Nearby streamer',
  addresses: [NEARBY_STREAMER.address],
  port: NEARBY_STREAMER.port,
};

/** Sends no multicast, so nothing leaves the computer. */
export const discovery: DiscoveryService = {
  setAdvertisement: noop,
  watchStreamers: (listener) =>
    watchEnvironment(({ isStreamerNearby }) => (isStreamerNearby ? [STREAMER] : []), listener),
};
