import type { CoreChannel, CoreCommand, CoreEvent, LinkStat, OutputConfig } from 'stream-engine';

/** Records commands, and lets a test emit the core's events. */
export function createTestCore() {
  const commands: CoreCommand[] = [];
  let listener = (_json: string) => {};
  const channel: CoreChannel = {
    sendCommand: (json) => void commands.push(JSON.parse(json)),
    setEventListener: (nextListener) => {
      listener = nextListener;
    },
  };
  return {
    ...channel,
    commands,
    getCommands: (type: CoreCommand['type']) => commands.filter((command) => command.type === type),
    /** The `startOutput` commands of one kind. */
    getStartedOutputs: (kind: OutputConfig['kind']) =>
      commands.filter((command) => command.type === 'startOutput' && command.kind === kind),
    /** The app treats an event without an id as one of the current media or stream. */
    emitEvent: (event: Partial<CoreEvent>) => listener(JSON.stringify(event)),
  };
}

export function createLinkStat(overrides: Partial<LinkStat> = {}): LinkStat {
  const type = overrides.type ?? 'wifi';
  return {
    id: type,
    type,
    up: true,
    rttMs: 30,
    sendKbps: 3000,
    lossPct: 0,
    transferredBytes: 0,
    ...overrides,
  };
}
