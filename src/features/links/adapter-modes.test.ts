import { uniqueId } from 'es-toolkit/compat';
import { getLinkMode } from 'stream-engine';
import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { WIFI } from '../../../test/stand-ins/checked-phone';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { RECONNECT_TIMEOUT_MS } from './adapter-identities';

/** Each connection has a new network id, as on Android. */
const createModem = (interfaceName) => ({
  id: uniqueId(),
  type: 'ethernet',
  isDefault: false,
  interfaceName,
});
const setModems = ({ core }, ...modems) => core.emitEvent({ type: 'networks', networks: [WIFI, ...modems] });

function selectMode({ runtime }, linkId, mode) {
  const { plan } = runtime.dataBudget;
  return plan.update({ modes: { ...plan.getState().modes, [linkId]: mode } });
}

function getCoreMode({ core }, interfaceName) {
  return getLinkMode(core.getCommands('setLinkModes').at(-1).modes, {
    id: `ethernet:${interfaceName}`,
    type: 'ethernet',
  });
}

const listCoreModes = (app) => [getCoreMode(app, 'eth0'), getCoreMode(app, 'eth1')];

async function launchWithTwoModems(secondMode = 'off') {
  const app = await launchTestApp();
  const modems = [createModem('eth0'), createModem('eth1')];
  setModems(app, ...modems);
  await selectMode(app, 'ethernet:eth1', secondMode);
  return { ...app, modems };
}

async function launchAndReconnectBoth() {
  const app = await launchWithTwoModems();
  setModems(app, createModem('eth0'), createModem('eth1'));
  return app;
}

test('a mode applies only to the modem that it was chosen for', async () => {
  expect(listCoreModes(await launchWithTwoModems())).toEqual(['on', 'off']);
});

test.each(['off', 'backup'])('an unplugged modem that is %s stays so under any name', async (mode) => {
  const app = await launchWithTwoModems(mode);
  setModems(app);
  expect([...listCoreModes(app), getCoreMode(app, 'usb0')]).toEqual([mode, mode, mode]);
});

test('after a restart, neither modem is used', async () => {
  const { storage } = await launchWithTwoModems();
  expect(listCoreModes(await launchTestApp({ storage }))).toEqual(['off', 'off']);
});

test.each([0, 1])('modem %i keeps its mode if it reconnects while the other stays', async (index) => {
  const app = await launchWithTwoModems();
  setModems(app, ...app.modems.with(index, createModem(`eth${index}`)));
  expect(listCoreModes(app)).toEqual(['on', 'off']);
});

async function launchAndDisconnectLastModem() {
  const app = await launchWithTwoModems();
  setModems(app, app.modems[0]);
  await vi.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  setModems(app);
  return app;
}

test('a modem keeps its mode over a brief disconnection while the other is unplugged', async () => {
  const app = await launchAndDisconnectLastModem();
  setModems(app, createModem('eth0'));
  await vi.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  expect(getCoreMode(app, 'eth0')).toBe('on');
});

test('a modem that connects after a long disconnection may be the other one', async () => {
  const app = await launchAndDisconnectLastModem();
  await vi.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  expect(getCoreMode(app, 'eth0')).toBe('off');
});

test('modems that disconnect one just after the other may return in either order', async () => {
  const app = await launchWithTwoModems();
  setModems(app, app.modems[1]);
  setModems(app);
  expect(listCoreModes(app)).toEqual(['off', 'off']);
});

test('a notice says that a modem is held back', async () => {
  expect(listNoticeCodes((await launchAndReconnectBoth()).runtime)).toContain('adapterUnidentified');
});

test.each([
  ['ethernet:eth0', ['on', 'off']],
  ['ethernet:eth1', ['off', 'on']],
])('turning %s on after both reconnected leaves the other off', async (linkId, expected) => {
  const app = await launchAndReconnectBoth();
  await selectMode(app, linkId, 'on');
  expect(listCoreModes(app)).toEqual(expected);
});

test("changing another link's mode stores no restriction", async () => {
  const app = await launchAndReconnectBoth();
  await selectMode(app, 'cellular', 'backup');
  expect(app.runtime.dataBudget.storedPlan.getState().modes).toEqual({
    'ethernet:eth1': 'off',
    cellular: 'backup',
  });
});
