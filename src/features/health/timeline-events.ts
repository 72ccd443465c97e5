import type { LinkChangeReason } from 'stream-engine';
import { z } from 'zod';
import type { BitrateReason } from '../../stream/bitrate-policy';
import { LINK_LABELS } from '../../stream/messages';
import { getNoticeSummary } from '../../stream/notices/notice-text';
import { createKeySchema, defineEvent, defineFixedEvent } from './event-definition';
import { describeNotice, noticeRecordSchema } from './notice-record';

const LINK_CHANGE_TEXTS: Record<LinkChangeReason | 'rerouted', string> = {
  registered: 'joined',
  recovered: 'is back',
  ackTimeout: 'went down: no answer for 2 s',
  highLoss: 'went down: over 10 % loss',
  removed: 'went down: network disconnected',
  disabled: 'was turned off',
  rerouted: 'is still connected, but the stream changed its route',
};

const BITRATE_REASON_TEXTS: Record<BitrateReason, string> = {
  capacityRose: 'the links can carry more',
  capacityFell: 'the links could carry less',
  backlog: 'video was queuing up for the links',
  stillScene: 'the scene was still',
  settingsChanged: 'the settings changed',
};

/**
 * Everything that a timeline can record, by code. Codes and parameters are stored and shared, so none is
 * renamed and none holds a key. A new notice needs no definition here: `notice` covers them all.
 */
export const TIMELINE_EVENTS = {
  wentLive: defineFixedEvent('good', 'Went live'),
  streamReturned: defineFixedEvent('good', 'Stream returned'),
  stopped: defineFixedEvent('good', 'Stopped'),
  appClosed: defineFixedEvent('danger', 'The app closed unexpectedly, at this time or later'),

  notice: defineEvent(noticeRecordSchema, describeNotice),
  causeChanged: defineEvent(noticeRecordSchema, (notice) => ({
    tone: 'textMuted',
    text: `Still offline. ${getNoticeSummary(notice)}`,
  })),

  linkChanged: defineEvent(
    z.object({
      linkType: createKeySchema(LINK_LABELS),
      name: z.string().optional(),
      up: z.boolean(),
      reason: createKeySchema(LINK_CHANGE_TEXTS),
    }),
    ({ linkType, name = LINK_LABELS[linkType], up, reason }) => ({
      tone: up ? 'good' : 'warning',
      text: `${name} ${LINK_CHANGE_TEXTS[reason]}`,
    }),
  ),
  bitrateCut: defineEvent(
    z.object({ fromKbps: z.number(), toKbps: z.number(), reason: createKeySchema(BITRATE_REASON_TEXTS) }),
    ({ fromKbps, toKbps, reason }) => ({
      tone: 'warning',
      text: `Bitrate cut from ${fromKbps} to ${toKbps} kbps: ${BITRATE_REASON_TEXTS[reason]}`,
    }),
  ),
  framesDropped: defineEvent(z.object({ frameCount: z.number() }), ({ frameCount }) => ({
    tone: 'danger',
    text: `${frameCount} video ${frameCount === 1 ? 'frame' : 'frames'} dropped: the links were too slow or silent`,
  })),
};

export type EventCode = keyof typeof TIMELINE_EVENTS;
export type EventParameters = { [Code in EventCode]: z.infer<(typeof TIMELINE_EVENTS)[Code]['schema']> };

export type TimelineEvent<Codes extends EventCode = EventCode> = {
  [Code in Codes]: { code: Code; parameters: EventParameters[Code] };
}[Codes];
