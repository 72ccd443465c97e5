import fc from 'fast-check';
import type { Action } from './actions';
import { CONDITION_VALUES } from './environment';
import { DAMAGE_KINDS } from './storage-model';

const MINUTE_MS = 60_000;
const START: Action = { type: 'start', origin: 'phone' };

const createWait = (durationMs: number): Action => ({ type: 'wait', durationMs });
const createCondition = (name, value): Action => ({ type: 'condition', name, value });
const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const origin = fc.constantFrom('phone', 'panel');
const control = fc.constantFrom('privacy', 'mute');
const wait = fc.constantFrom(0, 100, 1000, 2000, 4000, 9000).map(createWait);

const userAction = fc.oneof(
  createRecord({ type: fc.constantFrom('start', 'swap', 'pip'), origin }),
  createRecord({ type: fc.constant('tap'), control, origin }),
  createRecord({ type: fc.constant('doubleTap'), control, origin: fc.constant('phone') }),
  createRecord({ type: fc.constant('set'), control, enabled: fc.boolean(), origin: fc.constant('panel') }),
  createRecord({ type: fc.constant('cover'), enabled: fc.boolean(), origin }),
);

const fault = fc.constantFrom(
  ...Object.entries(CONDITION_VALUES).flatMap(([name, [, ...values]]) =>
    values.map((value) => createCondition(name, value)),
  ),
);

const restart = createRecord({
  type: fc.constant('restart'),
  damage: fc.oneof(fc.constant('none'), fc.constantFrom(...DAMAGE_KINDS)),
});

const clockJump = createRecord({
  type: fc.constant('clockJump'),
  offsetMs: fc.constantFrom(11 * MINUTE_MS, -60 * MINUTE_MS),
});

/** A stream that ends is started again, because neither rule can fail for long without one. */
const event = fc.oneof(
  { weight: 8, arbitrary: fc.tuple(userAction, wait) },
  { weight: 2, arbitrary: fc.tuple(fault, wait) },
  { weight: 2, arbitrary: fc.tuple(restart, wait, fc.constant(START), wait) },
  {
    weight: 1,
    arbitrary: fc.tuple(createRecord({ type: fc.constant('stop'), origin }), wait, fc.constant(START), wait),
  },
  { weight: 1, arbitrary: fc.tuple(clockJump, wait) },
  { weight: 1, arbitrary: fc.constant([{ type: 'suspend', durationMs: 11 * MINUTE_MS }, createWait(1000)]) },
);

const createRecovery = ({ name }) => createCondition(name, CONDITION_VALUES[name][0]);

/** Most faults end, or they would accumulate until nothing reaches the receiver. */
const temporaryFault = fc
  .tuple(fault, wait, fc.array(event, { maxLength: 3 }), wait)
  .map(([start, delay, events, pause]) => [start, delay, ...events.flat(), createRecovery(start), pause]);

const longOutage = fc
  .tuple(
    fault.filter(({ name }) => name === 'network'),
    fc.oneof(fc.tuple(clockJump), event),
    fc.array(event, { maxLength: 1 }),
  )
  .map(([start, earlyEvent, lateEvents]) => [
    start,
    createWait(5000),
    ...earlyEvent,
    createWait(10 * MINUTE_MS + 5000),
    ...lateEvents.flat(),
    createRecovery(start),
    createWait(5000),
  ]);

const episode = fc.oneof(
  { weight: 40, arbitrary: event },
  { weight: 40, arbitrary: temporaryFault },
  { weight: 1, arbitrary: longOutage },
);

/** Each scenario starts live, and ends with enough time for every statement to be checked. */
export const scenarioArbitrary = createRecord({
  platform: fc.constantFrom('android', 'ios'),
  coverRole: fc.constantFrom('cover', 'overlay'),
  actions: fc
    .array(episode, { minLength: 1, maxLength: 8 })
    .map((episodes) => [START, createWait(2000), ...episodes.flat(), createWait(9000)]),
});
