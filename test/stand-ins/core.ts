import type { CoreChannel, CoreCommand, LinkStat, TaggedCoreEvent } from 'stream-engine';

/** Records commands, and lets a test emit the core's events. */
export function createTestCore() {
  const commands: (CoreCommand & { sessionId?: number })[] = [];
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
    /** Of the latest `start`. An event without a `sessionId` belongs to the current stream. */
    getSessionId: () => commands.findLast((command) => command.type === 'start')?.sessionId,
    emitEvent: (event: TaggedCoreEvent) => listener(JSON.stringify(event)),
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
