import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { PRIVACY_CARD_ID } from '../../stream/compositor';

const IMAGE_BASE64 = '/9j/2Q==';

const getCardPage = ({ runtime }) => runtime.webLayers.getState()[PRIVACY_CARD_ID].page;

async function reportImage({ deviceState }, { html }) {
  const [, imageKey] = /"imageKey":"([^"]+)"/.exec(html);
  deviceState.listener.onWebLayerMessage(
    PRIVACY_CARD_ID,
    JSON.stringify({ imageKey, imageBase64: IMAGE_BASE64 }),
  );
  await vi.advanceTimersByTimeAsync(0);
}

async function launchWithDrawnCard() {
  const app = await launchTestApp();
  await reportImage(app, getCardPage(app));
  return app;
}

test('after a restart, the card is an image and no page is opened', async () => {
  const { device } = await launchTestApp({ storage: (await launchWithDrawnCard()).storage });
  expect(device.openWebLayer.mock.calls.map(([config]) => config)).toEqual([
    { id: PRIVACY_CARD_ID, imageBase64: IMAGE_BASE64, widthPx: 1920, heightPx: 1080 },
  ]);
});

test.each([
  ['new text', ({ runtime }) => runtime.privacyCard.saveDesign({ text: 'Lunch', image: null })],
  ['a change of orientation', ({ runtime }) => runtime.settings.update({ orientation: 'portrait' })],
  [
    'a decoding failure',
    ({ deviceState }) => deviceState.listener.onWebLayerStatus(PRIVACY_CARD_ID, 'failed'),
  ],
])('the card is drawn again after %s', async (_name, changeCard) => {
  const app = await launchWithDrawnCard();
  await changeCard(app);
  expect(getCardPage(app).html).toBeDefined();
});

test('a late image of the previous design is ignored', async () => {
  const app = await launchTestApp();
  const previousPage = getCardPage(app);
  await app.runtime.privacyCard.saveDesign({ text: 'Lunch', image: null });
  await reportImage(app, previousPage);
  expect(getCardPage(app).html).toContain('Lunch');
});
