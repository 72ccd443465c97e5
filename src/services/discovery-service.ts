import type { Unsubscribe } from 'nanoevents';

export interface StreamerAdvertisement {
  /** The DNS-SD instance name. */
  id: string;
  name: string;
  port: number;
}

export interface DiscoveredStreamer extends StreamerAdvertisement {
  /** IPv4. */
  addresses: string[];
}

/** DNS-SD for `_moblink._tcp`. A failure is not reported, because pairing works without it. */
export interface DiscoveryService {
  /** Replaces the advertisement. Undefined withdraws it. */
  setAdvertisement(advertisement: StreamerAdvertisement | undefined): void;
  /** Scans until unsubscribed, and reports the whole list on each change. */
  watchStreamers(listener: (streamers: DiscoveredStreamer[]) => void): Unsubscribe;
}
