import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from '../../lib/state/store';
import { NOTICE_CATALOG } from './catalog';
import { getNoticeSummary } from './notice-text';
import { createNotices } from './notices';

function createTestNotices() {
  vi.useFakeTimers({ now: 1000 });
  onTestFinished(() => void vi.useRealTimers());
  const onAir = createStore(() => ({
    isLive: true,
    video: 'camera',
    inset: 'none',
    overlayIds: [],
    audio: 'microphone',
  }));
  const conditions = createStore(() => []);
  const notices = createNotices(onAir);
  notices.addSource({ listConditions: conditions.getState });
  return { notices, onAir, setConditions: (...list) => conditions.setState(list, true) };
}

test('the most severe notice is first', () => {
  const { notices, setConditions } = createTestNotices();
  setConditions({ code: 'muted' }, { code: 'batteryLow' }, { code: 'encoderStopped' });
  expect(notices.getState().map(({ severity }) => severity)).toEqual(['error', 'warning', 'info']);
});

test('a change of cause does not split a notice', () => {
  const { notices, setConditions } = createTestNotices();
  const onEnded = vi.fn();
  notices.events.on('ended', onEnded);
  for (const cause of ['allLinksDown', 'noNetwork']) {
    setConditions({ code: 'streamDropped', cause });
    vi.advanceTimersByTime(1000);
  }
  setConditions();
  expect(onEnded.mock.calls).toMatchObject([[{ code: 'streamDropped', startedAtMs: 1000, endedAtMs: 3000 }]]);
});

test('conditions with one code are separate notices only if their names differ', () => {
  const { notices, setConditions } = createTestNotices();
  setConditions(...['Twitch', 'Kick', 'Twitch'].map((name) => ({ code: 'chatOffline', name })));
  expect(notices.getState().map(({ name }) => name)).toEqual(['Twitch', 'Kick']);
});

test('the statement about viewers follows the on-air value', () => {
  const { notices, onAir, setConditions } = createTestNotices();
  setConditions({ code: 'privacyOn' });
  onAir.setState({ video: 'none', audio: 'silence' });
  expect(notices.getState()[0].text).toBe('Privacy is on. Viewers have no picture and hear nothing.');
});

test('runAction calls the action of the condition', () => {
  const { notices, setConditions } = createTestNotices();
  setConditions({ code: 'dataDamaged', onAction: () => setConditions() });
  notices.runAction(notices.getState()[0].id);
  expect(notices.getState()).toEqual([]);
});

test('no fixed text makes a statement about viewers', () => {
  const texts = Object.entries(NOTICE_CATALOG).flatMap(([code, { advice }]) => [
    getNoticeSummary({ code }),
    advice,
  ]);
  expect(texts.join()).not.toMatch(/viewer/i);
});
