import type { CommandAction, SwitchType } from './command';
import { type ControlState, findOverlays } from './control-state';
import { createRevealGuard, type RevealGuard } from './reveal-guard';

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

/** The Privacy, Mute and PiP buttons of the phone, or of one panel. */
export interface SwitchButtons {
  guards: Record<SwitchType, RevealGuard>;
  recordChanges(state: ControlState, previousState: ControlState): void;
  /** Calls `setEnabled` at once to hide, later to reveal, or never. */
  handleTap(state: ControlState, type: SwitchType, setEnabled: (enabled: boolean) => void): void;
}

export function createSwitchButtons(): SwitchButtons {
  const guards = {
    setPrivacy: createRevealGuard(),
    setMute: createRevealGuard(),
    setPip: createRevealGuard(),
  };
  return {
    guards,
    recordChanges: (state, previousState) => {
      if (state.isPrivate !== previousState.isPrivate) guards.setPrivacy.recordChange();
      if (state.isMuted !== previousState.isMuted) guards.setMute.recordChange();
      if (state.isPipActive !== previousState.isPipActive) guards.setPip.recordChange();
    },
    handleTap: (state, type, setEnabled) => {
      const isEnabled = state[SWITCH_FIELDS[type]];
      if (type === 'setPip') guards.setPip.handleTap(!isEnabled, (isHidden) => setEnabled(!isHidden));
      else guards[type].handleTap(isEnabled, setEnabled);
    },
  };
}
