import type { Pairing } from '../../src/features/moblink/protocol/pairing';

export const RELAY_NAMES = ['firstRelay', 'secondRelay', 'thirdRelay'] as const;
export type RelayName = (typeof RELAY_NAMES)[number];

export interface RelayPhone {
  id: string;
  name: string;
  /** On the local network and on the uplink. The link emulator tells the uplinks apart by it. */
  address: string;
}

export const RELAY_PHONES: Record<RelayName, RelayPhone> = {
  firstRelay: { id: '00000000-0000-4000-8000-000000000001', name: 'Spare 1', address: '127.0.0.6' },
  secondRelay: { id: '00000000-0000-4000-8000-000000000002', name: 'Spare 2', address: '127.0.0.7' },
  thirdRelay: {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Old phone in the backpack',
    address: '127.0.0.8',
  },
};

export const NEARBY_STREAMER: Pairing = { address: '127.0.0.9', port: 7777, password: 'nearby-streamer' };

export const PEER_ADDRESSES = [...Object.values(RELAY_PHONES), NEARBY_STREAMER].map(({ address }) => address);
