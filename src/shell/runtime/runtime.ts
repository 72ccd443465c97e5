import { createDeviceEvents } from 'stream-engine';
import { type Backup, createBackup } from '../../features/backup/backup';
import { isCover } from '../../features/browser-sources/covers';
import { type Chat, loadChat } from '../../features/chat/chat';
import { loadChatCommands } from '../../features/chat-commands/chat-commands';
import type { CommandSettings } from '../../features/chat-commands/command-settings';
import { createPhoneCheck, type PhoneCheck } from '../../features/diagnostics/check/phone-check';
import { logNotices, redactDestinations } from '../../features/diagnostics/error-events';
import { createLoggedServices } from '../../features/diagnostics/logged-services';
import { startTimelineRecorder } from '../../features/health/timeline-recorder';
import { trackLocalPeers } from '../../features/links/local-peers';
import { loadMoblink, type Moblink } from '../../features/moblink/moblink';
import { loadObs, type Obs } from '../../features/obs/obs';
import { startShownMarkers } from '../../features/privacy/shown-markers';
import { loadRemote, type Remote } from '../../features/remote/remote';
import { loadResume } from '../../features/resume/resume';
import { loadSpeech, type Speech } from '../../features/speech/speech';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Services } from '../../services/services';
import { type Buttons, createButtons } from '../../stream/commands/buttons';
import type { Commands } from '../../stream/commands/commands';
import { createCrewMessages } from '../../stream/notices/crew-messages';
import { startPowerPolicy } from '../../stream/power-policy';
import { type CommonServices, loadAppContext } from './app-context';
import { listBackupParts } from './backup-parts';
import { bindCommands } from './command-bindings';
import { listHideableItems } from './hideable-items';
import { listNoticeSources } from './notice-sources';
import { loadStreamFeatures, type StreamFeatures } from './stream-features';

/** The whole app without its screens. It lives as long as the process, so no screen can end a stream. */
export interface Runtime extends StreamFeatures {
  backup: Backup;
  buttons: Buttons;
  chat: Chat;
  chatCommands: StoredDocument<CommandSettings>;
  commands: Commands;
  moblink: Moblink;
  phoneCheck: PhoneCheck;
  obs: Obs;
  remote: Remote;
  speech: Speech;
}

export async function loadRuntime(entryServices: Services & CommonServices): Promise<Runtime> {
  const services = createLoggedServices(entryServices, entryServices.errorLog);
  const { events, listener } = createDeviceEvents();
  const features = await loadStreamFeatures(await loadAppContext(services, events));
  const crewMessages = createCrewMessages();
  // Notices of one severity keep this order, and a message must not wait behind a lasting warning.
  [crewMessages, ...listNoticeSources(features)].forEach(features.notices.addSource);
  startTimelineRecorder(features);
  logNotices(features);
  redactDestinations(features.errorLog, features.destinations);
  // The device layer reports its current state to a new listener, so the features subscribe first.
  // They also start the cameras and pages, so nothing slow may be awaited before the listener is set.
  services.device.setListener(listener);
  const chat = await loadChat(features);
  const obs = await loadObs(features);
  const commands = bindCommands({ ...features, crewMessages, obs }, chat);
  const buttons = createButtons({ ...features, commands });
  startShownMarkers({
    ...features,
    hasCover: () => features.browserSources.getState().some(isCover),
    listItems: () => listHideableItems({ ...features, chat }),
  });
  await loadResume({ ...features, buttons });
  const chatCommands = await loadChatCommands({ ...features, chat, commands });
  const remote = await loadRemote({ ...features, commands, obs });
  const moblink = await loadMoblink(features);
  const speech = await loadSpeech({ ...features, chat });
  trackLocalPeers({ ...features, isRelayEnabled: moblink.relay.isEnabled, obs });
  startPowerPolicy({ ...features, isRelayEnabled: moblink.relay.isEnabled });
  const backup = createBackup(
    features,
    listBackupParts({ ...features, chat, chatCommands, moblink, remote, speech }),
  );
  const phoneCheck = createPhoneCheck({
    ...features,
    relays: moblink.streamer.relays,
    scene: features.compositor.scene,
  });
  return {
    ...features,
    backup,
    buttons,
    chat,
    chatCommands,
    commands,
    moblink,
    obs,
    phoneCheck,
    remote,
    speech,
  };
}
