import type { NoticeCode } from './catalog';
import type { NoticeDefinition, NoticeParameters } from './definition';

/** Something that holds now. One notice lasts while a source lists the same code and subject. */
export interface NoticeCondition extends NoticeParameters {
  code: NoticeCode;
  onAction?: () => void;
  /** Adds a Dismiss button beside the action. It must end the condition. */
  onDismiss?: () => void;
}

export interface NoticeSource {
  /** Runs again when a store that it reads changes. */
  listConditions(): (NoticeCondition | false | undefined)[];
}

export interface Notice extends NoticeParameters, Pick<NoticeDefinition, 'severity' | 'action' | 'alert'> {
  /** Unique among current notices. */
  id: string;
  code: NoticeCode;
  text: string;
  isDismissible?: true;
  /** Unix time, for display. */
  startedAtMs: number;
  endedAtMs?: number;
}
