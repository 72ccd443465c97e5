import { compact } from 'es-toolkit';
import { z } from 'zod';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { FAILURE_MESSAGES, LINK_LABELS } from '../../stream/messages';
import { NOTICE_CATALOG, type NoticeCode } from '../../stream/notices/catalog';
import type { NoticeParameters } from '../../stream/notices/definition';
import { getNoticeSummary } from '../../stream/notices/notice-text';
import { formatDuration } from '../../ui/format';
import { createKeySchema, type EventDescription } from './event-definition';

const TONES = { error: 'danger', warning: 'warning', info: 'textMuted' } as const;

/** On the Live screen, the state badge gives this context. */
const HEADINGS: Partial<Record<NoticeCode, string>> = {
  streamDropped: 'Stream dropped.',
  streamFailed: 'Stream failed.',
};

const parameterSchemas = {
  name: z.string().optional(),
  message: z.string().optional(),
  refusal: createKeySchema(REFUSAL_MESSAGES).optional(),
  linkType: createKeySchema(LINK_LABELS).optional(),
  cause: createKeySchema(FAILURE_MESSAGES).or(z.literal('linksOff')).optional(),
} satisfies Record<keyof NoticeParameters, z.ZodType>;

/** The stored part of a notice. Parsing a `Notice` removes its text. */
export const noticeRecordSchema = z.object({
  code: createKeySchema(NOTICE_CATALOG),
  ...parameterSchemas,
  /** Set if the notice ended before the stream did. */
  durationMs: z.number().optional(),
});

export type NoticeRecord = z.infer<typeof noticeRecordSchema>;

export function describeNotice({ durationMs, ...notice }: NoticeRecord): EventDescription {
  const { severity, isEvent } = NOTICE_CATALOG[notice.code];
  const sentences = [
    HEADINGS[notice.code],
    getNoticeSummary(notice),
    durationMs !== undefined && !isEvent && `Ended after ${formatDuration(durationMs)}.`,
  ];
  return { tone: TONES[severity], text: compact(sentences).join(' ') };
}
