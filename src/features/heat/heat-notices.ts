import { debounce } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { NoticeCode } from '../../stream/notices/catalog';
import type { NoticeSource } from '../../stream/notices/notice';
import { HEAT_STEPS } from './heat-steps';

const EVENT_DURATION_MS = 20_000;

interface Dependencies {
  cameraManager: { selection: ReadonlyStore<{ isPipActive: boolean }> };
  encoding: { isActive: ReadonlyStore<boolean> };
  heatStep: ReadonlyStore<number>;
  insetPause: { isPaused: ReadonlyStore<boolean> };
}

function createEventFlag(): ReadonlyStore<boolean> & { raiseFlag(): void } {
  const isRaised = createStore(() => false);
  const scheduleReset = debounce(() => isRaised.setState(false), EVENT_DURATION_MS);
  return {
    ...isRaised,
    raiseFlag: () => {
      isRaised.setState(true);
      scheduleReset();
    },
  };
}

/** A phone can stay warm all day, so each change shows briefly. Only a paused inset has a lasting notice. */
export function createHeatNotices({
  cameraManager,
  encoding,
  heatStep,
  insetPause,
}: Dependencies): NoticeSource {
  const hasJustStepped = createEventFlag();
  const hasJustResumed = createEventFlag();
  heatStep.subscribe(hasJustStepped.raiseFlag);
  insetPause.isPaused.subscribe((isPaused) => !isPaused && hasJustResumed.raiseFlag());
  const isShown = (flag: ReadonlyStore<boolean>): boolean => flag.getState() && encoding.isActive.getState();

  function getStepCode(): NoticeCode | false {
    if (!isShown(hasJustStepped)) return false;
    const step = heatStep.getState();
    if (step >= HEAT_STEPS.webLayers) return 'heatOverlaysSlowed';
    if (step === HEAT_STEPS.preview) return 'heatPreviewSlowed';
    return step === HEAT_STEPS.brightness ? 'heatScreenDimmed' : 'heatControlEnded';
  }

  function getInsetCode(): NoticeCode | false {
    if (!cameraManager.selection.getState().isPipActive) return false;
    if (!insetPause.isPaused.getState()) return isShown(hasJustResumed) && 'heatInsetRestored';
    return heatStep.getState() === HEAT_STEPS.insetCamera ? 'heatInsetPaused' : 'heatInsetWaiting';
  }

  return { listConditions: () => [getInsetCode(), getStepCode()].map((code) => code && { code }) };
}
