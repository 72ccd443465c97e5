import { expect, test } from 'vitest';
import { findInternetLink, listNetworks } from './networks';
import { DEFAULT_WORLD } from './world';

test('a silently cut link stays the default network and carries nothing', () => {
  const world = { ...DEFAULT_WORLD, wifi: 'cut' } as const;
  expect(listNetworks(world)[0]).toMatchObject({ type: 'wifi', isDefault: true });
  expect(findInternetLink(world)).toBeUndefined();
});

test('cellular becomes the default network when Wi-Fi is off', () => {
  expect(listNetworks({ ...DEFAULT_WORLD, wifi: 'off' })).toMatchObject([
    { type: 'cellular', isDefault: true },
  ]);
});

test('airplane mode removes every network', () => {
  expect(listNetworks({ ...DEFAULT_WORLD, isAirplaneMode: true })).toEqual([]);
});
