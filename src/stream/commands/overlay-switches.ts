import { memoize } from 'es-toolkit';
import type { ControlState, Overlay } from './control-state';
import { createRevealGuard, type RevealGuard } from './reveal-guard';

export interface OverlaySwitch extends Pick<Overlay, 'id' | 'enabled'> {
  /** Whether the overlay hides the cameras now. */
  isCover: boolean;
}

/** The overlays' switches on the phone, or on one panel. A cover's follows the rule of `RevealGuard`. */
export interface OverlaySwitches {
  getGuard(id: string): RevealGuard;
  recordChanges(state: ControlState, previousState: ControlState): void;
  handleTap(overlay: OverlaySwitch, setEnabled: (enabled: boolean) => void): void;
}

export function createOverlaySwitches(): OverlaySwitches {
  const getGuard = memoize((_id: string) => createRevealGuard());
  return {
    getGuard,
    recordChanges: (state, previousState) => {
      for (const { id, enabled } of state.overlays) {
        const previous = previousState.overlays.find((overlay) => overlay.id === id);
        if (previous && previous.enabled !== enabled) getGuard(id).recordChange();
      }
    },
    handleTap: ({ id, enabled, isCover }, setEnabled) => {
      if (enabled && !isCover) setEnabled(false);
      else getGuard(id).handleTap(enabled, setEnabled);
    },
  };
}
