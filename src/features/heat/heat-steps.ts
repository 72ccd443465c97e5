import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Settings } from '../../stream/settings';
import type { HeatStatus } from './heat';

/** Each step includes the ones before it. Viewers notice none before `webLayers`. */
export const HEAT_STEPS = { none: 0, brightness: 1, preview: 2, webLayers: 3, insetCamera: 4 } as const;

/** How long a step may take to lower the severity before the next one is added. */
export const ESCALATION_DELAY_MS = 60_000;
export const RESTORE_DELAY_MS = 2 * 60_000;
const MAX_RESTORE_DELAY_MS = 16 * 60_000;
const HYSTERESIS_C = 2;

interface StepRange {
  /** Applies at once. */
  minStep: number;
  /** Reached one step per `ESCALATION_DELAY_MS`. */
  targetStep: number;
}

const STEP_RANGES: Record<HeatStatus['severity'], StepRange> = {
  unknown: { minStep: HEAT_STEPS.none, targetStep: HEAT_STEPS.none },
  normal: { minStep: HEAT_STEPS.none, targetStep: HEAT_STEPS.none },
  warning: { minStep: HEAT_STEPS.brightness, targetStep: HEAT_STEPS.preview },
  critical: { minStep: HEAT_STEPS.webLayers, targetStep: HEAT_STEPS.insetCamera },
};

interface Dependencies {
  encoding: { isActive: ReadonlyStore<boolean> };
  heat: ReadonlyStore<HeatStatus>;
  settings: ReadonlyStore<Settings>;
}

/** The current value of `HEAT_STEPS`. It is `none` unless the encoders run. */
export function createHeatStep({ encoding, heat, settings }: Dependencies): ReadonlyStore<number> {
  const step = createStore<number>(() => HEAT_STEPS.none);
  /** By step. Each undoing doubles that step's next delay, which also damps iOS's levels, as they have no degrees. */
  const restoreCounts = new Map<number, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** The highest step that the temperature still justifies. */
  function getHeldStep(): number {
    const { severity, temperatureC = -Infinity } = heat.getState();
    const { tempWarnC, tempCritC } = settings.getState();
    if (temperatureC > tempCritC - HYSTERESIS_C) return STEP_RANGES.critical.targetStep;
    if (temperatureC > tempWarnC - HYSTERESIS_C) return STEP_RANGES.warning.targetStep;
    return STEP_RANGES[severity].targetStep;
  }

  function getTransition():
    | { nextStep: number; kind: 'reset' | 'jump' | 'escalate' | 'restore' }
    | undefined {
    const currentStep = step.getState();
    const { minStep, targetStep } = STEP_RANGES[heat.getState().severity];
    if (!settings.getState().heatControlEnabled || !encoding.isActive.getState())
      return { kind: 'reset', nextStep: HEAT_STEPS.none };
    if (currentStep < minStep) return { kind: 'jump', nextStep: minStep };
    if (currentStep < targetStep) return { kind: 'escalate', nextStep: currentStep + 1 };
    return currentStep > getHeldStep() ? { kind: 'restore', nextStep: currentStep - 1 } : undefined;
  }

  function scheduleRestore(nextStep: number): void {
    const restoreCount = restoreCounts.get(nextStep) ?? 0;
    const delayMs = Math.min(MAX_RESTORE_DELAY_MS, RESTORE_DELAY_MS * 2 ** restoreCount);
    timer = setTimeout(() => {
      restoreCounts.set(nextStep, restoreCount + 1);
      step.setState(nextStep);
    }, delayMs);
  }

  watchDerived(getTransition, (transition) => {
    clearTimeout(timer);
    if (!transition) return;
    const { kind, nextStep } = transition;
    if (kind === 'reset') restoreCounts.clear();
    if (kind === 'restore') scheduleRestore(nextStep);
    else if (kind === 'escalate') timer = setTimeout(() => step.setState(nextStep), ESCALATION_DELAY_MS);
    else step.setState(nextStep);
  });

  return step;
}
