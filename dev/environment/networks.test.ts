import { expect, test } from 'vitest';
import { DEFAULT_ENVIRONMENT } from './environment';
import { findInternetLink, listNetworks } from './networks';

test('a silently cut link stays the default network and carries nothing', () => {
  const environment = { ...DEFAULT_ENVIRONMENT, wifi: 'cut' } as const;
  expect(listNetworks(environment)[0]).toMatchObject({ type: 'wifi', isDefault: true });
  expect(findInternetLink(environment)).toBeUndefined();
});

test('cellular becomes the default network when Wi-Fi is off', () => {
  expect(listNetworks({ ...DEFAULT_ENVIRONMENT, wifi: 'off' })).toMatchObject([
    { type: 'cellular', isDefault: true },
  ]);
});

test('airplane mode removes every network', () => {
  expect(listNetworks({ ...DEFAULT_ENVIRONMENT, isAirplaneMode: true })).toEqual([]);
});
