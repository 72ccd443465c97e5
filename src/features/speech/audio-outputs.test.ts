import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

const BUILT_IN = { id: 'built-in', name: 'Speaker', kind: 'builtIn' };
const EARBUDS = { id: 'earbuds', name: 'Earbuds', kind: 'bluetooth' };
const CAR = { id: 'car', name: 'Car', kind: 'bluetooth' };
const JACK = { id: 'jack', name: 'Phone model', kind: 'wired' };
const ADAPTER = { id: 'adapter', name: 'USB-C adapter', kind: 'usb' };

async function launchWithOutputs(outputs, storage?) {
  const app = await launchTestApp({ storage });
  const { commands, notices, speech } = app.runtime;
  await speech.settings.update({ readsNotices: true });
  const setOutputs = app.deviceState.listener.onAudioOutputs;
  setOutputs(outputs);
  const findQuestion = () => notices.getState().find(({ code }) => code === 'speechOutputUnknown');
  return {
    ...app,
    setOutputs,
    findQuestion,
    confirmHeadphones: () => notices.runAction(findQuestion().id),
    isCrewMessageSpoken: async () => {
      await commands.runCommand({
        type: 'showMessage',
        author: 'Mod',
        text: 'Left',
        source: { type: 'chat' },
      });
      await vi.advanceTimersByTimeAsync(5000);
      return app.speechEngine.speakText.mock.calls.some(([text]) => text === 'Mod says: Left');
    },
  };
}

test.each([EARBUDS, JACK, ADAPTER])('an unconfirmed $kind output gets no speech', async (output) => {
  expect(await (await launchWithOutputs([output])).isCrewMessageSpoken()).toBe(false);
});

test.each([EARBUDS, JACK, ADAPTER])('confirmed $kind headphones get speech', async (output) => {
  const app = await launchWithOutputs([output]);
  app.confirmHeadphones();
  expect(await app.isCrewMessageSpoken()).toBe(true);
});

test('Bluetooth headphones stay confirmed after a restart', async () => {
  const first = await launchWithOutputs([EARBUDS]);
  first.confirmHeadphones();
  await vi.advanceTimersByTimeAsync(0);
  expect(await (await launchWithOutputs([EARBUDS], first.storage)).isCrewMessageSpoken()).toBe(true);
});

test.each([[[CAR]], [[BUILT_IN, EARBUDS, JACK]]])(
  'a confirmation covers no other output (%#)',
  async (outputs) => {
    const app = await launchWithOutputs([EARBUDS]);
    app.confirmHeadphones();
    app.setOutputs(outputs);
    expect(await app.isCrewMessageSpoken()).toBe(false);
  },
);

test.each([JACK, ADAPTER])('the confirmation of a $kind output ends when it is unplugged', async (output) => {
  const app = await launchWithOutputs([output]);
  app.confirmHeadphones();
  app.setOutputs([BUILT_IN]);
  app.setOutputs([output]);
  expect(await app.isCrewMessageSpoken()).toBe(false);
});

test('dismissing the question marks the output as a speaker', async () => {
  const app = await launchWithOutputs([CAR]);
  app.runtime.notices.dismissNotice(app.findQuestion().id);
  expect(app.findQuestion()).toBeUndefined();
  expect(await app.isCrewMessageSpoken()).toBe(false);
});

test.each([{ readsNotices: false }, { isBluetoothSpeaker: true }])(
  'with %o there is no question',
  async (settings) => {
    const app = await launchWithOutputs([CAR]);
    await app.runtime.speech.settings.update(settings);
    expect(app.findQuestion()).toBeUndefined();
  },
);
