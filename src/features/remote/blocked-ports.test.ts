import { expect, test } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { findBlockedPortError } from './blocked-ports';

test.each([2049, 6000, 6667, 10_080])('port %i is refused', (remotePort) => {
  expect(findBlockedPortError({ remotePort })).toBe(`Browsers block port ${remotePort}. Choose another.`);
});

test.each([6001, 8420])('port %i is accepted', (remotePort) => {
  expect(findBlockedPortError({ remotePort })).toBeUndefined();
});

test('a blocked port that is already stored is kept', async () => {
  const { runtime, storage } = await launchTestApp();
  await runtime.settings.update({ remotePort: 6000 });
  expect((await launchTestApp({ storage })).runtime.settings.getState().remotePort).toBe(6000);
});
