import { createDuplicateDetector } from '../../lib/state/duplicate-detector';
import {
  type DocumentDependencies,
  loadDocument,
  type StoredDocument,
} from '../../lib/storage/stored-document';
import type { Clock } from '../../services/services';
import type { CommandAction } from '../../stream/commands/command';
import type { Commands } from '../../stream/commands/commands';
import type { NoticeCondition } from '../../stream/notices/notice';
import type { Notices } from '../../stream/notices/notices';
import type { Chat } from '../chat/chat';
import { getAppCommandText } from '../chat/events/app-command';
import type { ChatMessage, Platform } from '../chat/events/chat-events';
import { getEffect, getRole, isAllowed, type Role, recordTrustedUserId } from './authorization';
import { createCommandReports, describeCommand } from './command-reports';
import { COMMAND_SETTINGS_DOCUMENT, type CommandSettings, getChannelKey } from './command-settings';
import { createDelayMonitor, type DelayMonitor } from './delay-monitor';
import { parseCommand } from './parse-command';
import { createRateLimiter } from './rate-limiter';

/** Only commands of moderators and trusted users are counted, so a raid cannot evict an id. */
const MAX_MESSAGE_ID_COUNT = 5000;

/** `text` is what follows `!irl`. */
interface CommandMessage extends ChatMessage {
  role: Role;
  isLate: boolean;
}

interface Dependencies extends DocumentDependencies {
  chat: Pick<Chat, 'events'>;
  clock: Clock;
  commands: Commands;
  notices: Notices;
}

/** Runs the `!irl` commands of the streamer's own channels. Resolves to the settings. */
export async function loadChatCommands(dependencies: Dependencies): Promise<StoredDocument<CommandSettings>> {
  const { chat, clock, commands, notices } = dependencies;
  const settings = await loadDocument(dependencies, COMMAND_SETTINGS_DOCUMENT);
  const reports = createCommandReports();
  const isDuplicate = createDuplicateDetector(MAX_MESSAGE_ID_COUNT);
  const countCommand = createRateLimiter(clock);
  const delayMonitors: Record<Platform, DelayMonitor> = {
    twitch: createDelayMonitor(clock),
    kick: createDelayMonitor(clock),
  };

  async function runAction(
    action: CommandAction | undefined,
    { role, isLate }: CommandMessage,
  ): Promise<NoticeCondition> {
    if (!action) return { code: 'chatCommandInvalid' };
    if (!isAllowed(role, action)) return { code: 'chatCommandForbidden' };
    // Its sender judged an earlier moment.
    if (isLate && getEffect(action) === 'reveal') return { code: 'chatCommandLate' };
    const refusal = await commands.runCommand({ ...action, source: { type: 'chat' } });
    return refusal ? { code: 'chatCommandFailed', refusal } : { code: 'chatCommandRan' };
  }

  async function handleCommand(message: CommandMessage): Promise<void> {
    const { author, text, userId } = message;
    const action = parseCommand(text, { author, overlays: commands.controls.getState().overlays });
    const isHiding = action !== undefined && getEffect(action) === 'hide';
    if (!isHiding && !countCommand(userId))
      return reports.addReport({ code: 'chatCommandsLimited', name: author });
    const outcome = await runAction(action, message);
    // A message has a notice of its own.
    if (action?.type === 'showMessage' && outcome.code === 'chatCommandRan') return;
    reports.addReport({ ...outcome, name: author, message: describeCommand(action, text) });
  }

  notices.addSource(reports);
  chat.events.on('received', (event, channel) => {
    if (event.type !== 'message' || event.isFromOtherRoom) return;
    if (!settings.getState().ownChannelKeys.includes(getChannelKey(channel))) return;
    const delayMonitor = delayMonitors[channel.platform];
    delayMonitor.recordMessage(event);
    recordTrustedUserId(settings, channel.platform, event);
    const role = getRole(event, channel.platform, settings.getState().trustedUsers);
    if (role === 'viewer') return;
    const text = getAppCommandText(event.text);
    if (text === undefined || !event.id || isDuplicate(event.id)) return;
    void handleCommand({ ...event, text, role, isLate: delayMonitor.isLate(event) });
  });
  return settings;
}
