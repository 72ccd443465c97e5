import { isEqual, without } from 'es-toolkit';
import { createStore } from '../../lib/state/store';
import type { CommandAction } from '../../stream/commands/command';
import type { NoticeCondition, NoticeSource } from '../../stream/notices/notice';
import { truncateText } from '../chat/events/message-content';

export const REPORT_DURATION_MS = 8000;
const MAX_REPORT_CODE_POINTS = 60;

/** Who did what, as short-lived notices, newest first. */
export interface CommandReports extends NoticeSource {
  addReport(report: NoticeCondition): void;
}

export function createCommandReports(): CommandReports {
  const store = createStore<NoticeCondition[]>(() => []);
  return {
    listConditions: store.getState,
    addReport: (report) => {
      // Ends an equal report that a newer one has superseded, so that `report` is spoken and recorded again.
      store.setState(
        (reports) => reports.filter((other, index) => index === 0 || !isEqual(other, report)),
        true,
      );
      store.setState((reports) => [report, ...reports], true);
      setTimeout(() => store.setState((reports) => without(reports, report), true), REPORT_DURATION_MS);
    },
  };
}

/** Leaves out the argument of a command that hides, because `mute off please` would read as its opposite. */
export function describeCommand(action: CommandAction | undefined, text: string): string {
  if (action?.type === 'setPrivacy' && action.enabled) return 'privacy';
  if (action?.type === 'setMute' && action.enabled) return 'mute';
  return truncateText(text || '!irl', MAX_REPORT_CODE_POINTS);
}
