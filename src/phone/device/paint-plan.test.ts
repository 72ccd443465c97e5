import { expect, test } from 'vitest';
import { createPaintPlan } from './paint-plan';

const FULL_FRAME = { x: 0, y: 0, width: 1920, height: 1080 };
const SMALL_FRAME = { x: 0, y: 0, width: 480, height: 270 };
const BACK = { sourceId: 'back', frame: FULL_FRAME };
const INSET = { sourceId: 'front', frame: SMALL_FRAME };
const CARD = { sourceId: 'card', frame: FULL_FRAME };
const LOGO = { sourceId: 'logo', frame: SMALL_FRAME };
const ALERT = { sourceId: 'alert', frame: FULL_FRAME, isHiddenWhenFrozen: true };

const createScene = (layers) => ({ widthPx: 1920, heightPx: 1080, layers });

test.each([
  ['the main camera', [BACK, INSET], 'back'],
  ['the inset without a main camera', [INSET, LOGO], 'front'],
  ['no source behind the card', [CARD], undefined],
])('%s drives painting', (_name, layers, expected) => {
  expect(createPaintPlan(createScene(layers), undefined).mainSourceId).toBe(expected);
});

test.each([
  ['hiding the inset', [BACK, INSET], [BACK], true],
  ['adding a cover', [BACK], [BACK, CARD], true],
  ['hiding an alert', [BACK, ALERT], [BACK], false],
  ['moving a layer', [BACK, LOGO], [BACK, { ...LOGO, frame: { ...SMALL_FRAME, x: 9 } }], false],
])('whether %s replaces the still frame', (_name, previousLayers, layers, expected) => {
  expect(createPaintPlan(createScene(layers), createScene(previousLayers)).replacesFrame).toBe(expected);
});

test('the first scene replaces the still frame', () => {
  expect(createPaintPlan(createScene([]), undefined).replacesFrame).toBe(true);
});

test.each([
  ['the card', [CARD], 'card'],
  ['a lone camera', [BACK], undefined],
  ['a lone small layer', [LOGO], undefined],
  ['a lone alert', [ALERT], undefined],
  ['two layers', [CARD, LOGO], undefined],
])('the replacement for a scene of %s', (_name, layers, expected) => {
  expect(createPaintPlan(createScene(layers), undefined).replacementSourceId).toBe(expected);
});
