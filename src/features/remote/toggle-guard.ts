import { compact, difference } from 'es-toolkit';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { Commands } from '../../stream/commands/commands';
import { findOverlays } from '../../stream/commands/control-state';
import { listCoverIds } from '../browser-sources/covers';
import type { BrowserSource } from '../browser-sources/source';
import type { RemoteCommand } from './requests';

/** Longer than a button's interval, because each key press may start a process and a connection. */
export const REPEAT_INTERVAL_MS = 2000;

/** Keeps a script's toggle from undoing what was just hidden, by that script or by anyone else. */
export interface ToggleGuard {
  /** Returns whether `command` is such a toggle. Each one restarts the interval, so a held key does not reveal. */
  recordCommand(command: RemoteCommand): boolean;
}

interface Dependencies {
  browserSources: ReadonlyStore<BrowserSource[]>;
  clock: Clock;
  commands: Pick<Commands, 'controls'>;
}

export function createToggleGuard({ browserSources, clock, commands }: Dependencies): ToggleGuard {
  /** By `cmd`, or by a cover's id. Only a control that hides now has an entry. */
  const guardEndsMs = new Map<string, number>();
  const startInterval = (id: string): unknown => guardEndsMs.set(id, clock.getTimeMs() + REPEAT_INTERVAL_MS);

  function listHidingIds(): string[] {
    const { isPrivate, isMuted, isPipActive } = commands.controls.getState();
    return compact([
      isPrivate && 'privacy',
      isMuted && 'mute',
      !isPipActive && 'pip',
      ...listCoverIds(browserSources.getState()),
    ]);
  }

  function getToggledId(command: RemoteCommand): string | undefined {
    if ('enabled' in command) return undefined;
    if (command.cmd !== 'overlay') return command.cmd;
    return findOverlays(commands.controls.getState().overlays, command.overlay)[0]?.id;
  }

  createDerivedStore(listHidingIds).subscribe((ids, previousIds) => {
    for (const id of difference(ids, previousIds)) startInterval(id);
    for (const id of difference(previousIds, ids)) guardEndsMs.delete(id);
  });

  return {
    recordCommand: (command) => {
      const id = getToggledId(command);
      if (id === undefined || clock.getTimeMs() >= (guardEndsMs.get(id) ?? -Infinity)) return false;
      startInterval(id);
      return true;
    },
  };
}
