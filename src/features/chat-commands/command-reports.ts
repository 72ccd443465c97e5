import { without } from 'es-toolkit';
import { createStore } from '../../lib/state/store';
import type { NoticeCondition, NoticeSource } from '../../stream/notices/notice';

export const REPORT_DURATION_MS = 8000;

/** Who did what, as short-lived notices, newest first. */
export interface CommandReports extends NoticeSource {
  addReport(report: NoticeCondition): void;
}

export function createCommandReports(): CommandReports {
  const store = createStore<NoticeCondition[]>(() => []);
  return {
    listConditions: store.getState,
    addReport: (report) => {
      store.setState((reports) => [report, ...reports], true);
      setTimeout(() => store.setState((reports) => without(reports, report), true), REPORT_DURATION_MS);
    },
  };
}
