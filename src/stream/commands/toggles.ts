import { createDoubleTapDetector } from '../../ui/double-tap';
import type { CommandAction, SwitchType } from './command';
import { type ControlState, findOverlays } from './control-state';

const SWITCH_FIELDS = {
  setPrivacy: 'isPrivate',
  setMute: 'isMuted',
  setPip: 'isPipActive',
} as const satisfies Record<SwitchType, keyof ControlState>;

export function resolveSwap({ mainCamera }: ControlState): CommandAction {
  return { type: 'setMainCamera', facing: mainCamera === 'back' ? 'front' : 'back' };
}

/** Toggles if `enabled` is undefined. */
export function resolveSwitch(state: ControlState, type: SwitchType, enabled?: boolean): CommandAction {
  return { type, enabled: enabled ?? !state[SWITCH_FIELDS[type]] };
}

/** Toggles if `enabled` is undefined. */
export function resolveOverlay(state: ControlState, idOrName: string, enabled?: boolean): CommandAction {
  const [overlay] = findOverlays(state.overlays, idOrName);
  return { type: 'setOverlay', idOrName, enabled: enabled ?? !overlay?.enabled };
}

/** The rule of the Privacy and Mute buttons: a tap always hides, but does not reveal right after another. */
export interface TapResolver {
  /** A change from any source counts as a tap, because the button has just turned into its opposite. */
  recordChanges(state: ControlState, previousState: ControlState): void;
  /** Records a tap, and returns the value of `enabled` that it requests. */
  resolveTap(state: ControlState, type: 'setPrivacy' | 'setMute'): boolean;
}

export function createTapResolver(): TapResolver {
  const detectors = { setPrivacy: createDoubleTapDetector(), setMute: createDoubleTapDetector() };
  return {
    recordChanges: (state, previousState) => {
      if (state.isPrivate !== previousState.isPrivate) detectors.setPrivacy.recordTap();
      if (state.isMuted !== previousState.isMuted) detectors.setMute.recordTap();
    },
    resolveTap: (state, type) => detectors[type].recordTap() || !state[SWITCH_FIELDS[type]],
  };
}
