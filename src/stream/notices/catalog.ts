import { REFUSAL_MESSAGES } from '../commands/refusal-messages';
import { FAILURE_MESSAGES, START_REFUSAL_MESSAGES } from '../messages';
import type { NoticeAction, NoticeDefinition, NoticeParameters } from './definition';

const OPEN_LINKS: NoticeAction = { label: 'Links', route: '/data-budget' };
const OPEN_OVERLAYS: NoticeAction = { label: 'Overlays', route: '/overlays' };
const AUTOMATIC_PRIVACY = { severity: 'warning', affects: 'both', alert: 'once' } as const;

function describeCause({ cause = 'allLinksDown' }: NoticeParameters): string {
  return cause === 'linksOff' ? 'The stream has no link to use.' : FAILURE_MESSAGES[cause];
}

function defineCommandNotice(severity: NoticeDefinition['severity'], verb: string): NoticeDefinition {
  return {
    severity,
    summary: ({ name, message, refusal }) => {
      const sentence = `${name} ${verb} “${message}”.`;
      return refusal ? `${sentence} ${REFUSAL_MESSAGES[refusal]}` : sentence;
    },
    isEvent: true,
  };
}

const DEFINITIONS = {
  streamFailed: { severity: 'error', summary: describeCause, alert: 'outage' },
  streamDropped: { severity: 'error', summary: describeCause, advice: 'Still trying.', alert: 'outage' },
  encoderStopped: {
    severity: 'error',
    summary: 'The encoder stopped and is restarting.',
    affects: 'both',
    alert: 'outage',
  },
  streamInterrupted: {
    severity: 'warning',
    summary: ({ name }) => `The app closed during your stream to ${name}.`,
    action: { label: 'Resume' },
  },
  appNotVisible: { severity: 'warning', summary: START_REFUSAL_MESSAGES.appNotVisible },
  backgroundRefused: {
    severity: 'warning',
    summary: 'The phone is not letting the app run in the background.',
    advice: 'Keep the app open and the screen on.',
    alert: 'once',
  },
  linksOff: {
    severity: 'warning',
    summary: 'Every available link is off.',
    advice: 'Turn one on under Settings > Links and data.',
    action: OPEN_LINKS,
  },
  relayHot: {
    severity: 'warning',
    summary: ({ name }) => `The relay “${name}” is too hot.`,
    advice: 'Move it into the shade.',
    alert: 'once',
  },
  relayBatteryLow: {
    severity: 'warning',
    summary: ({ name }) => `The battery of the relay “${name}” is low.`,
    alert: 'once',
  },
  relayEnabled: {
    severity: 'info',
    summary: 'This phone is set to lend its mobile data.',
    action: { label: 'Relay', route: '/moblink/relay' },
  },
  wifiDead: {
    severity: 'warning',
    summary: 'Wi-Fi is not working, and chat and overlays still use it.',
    advice: 'Turn Wi-Fi off on the phone.',
  },
  vpnPreventsBonding: {
    severity: 'warning',
    summary: 'A VPN is on, which can prevent bonding.',
    advice: 'Turn off the VPN or bonding.',
  },
  vpnLimitsLinks: {
    severity: 'warning',
    summary: 'A VPN is on, so the stream cannot move to another link.',
    advice: 'Check the VPN, or turn Wi-Fi off on the phone.',
  },
  adapterUnidentified: {
    severity: 'warning',
    summary: ({ name }) => `${name} is held back, because it may be a modem that you limited.`,
    advice: 'Choose again which modem to use.',
    action: OPEN_LINKS,
  },
  allowanceNearlyUsed: {
    severity: 'warning',
    summary: ({ name }) => `${name} is close to its monthly allowance.`,
    action: OPEN_LINKS,
  },
  allowanceUsed: {
    severity: 'warning',
    summary: ({ name }) => `${name} has used up its monthly allowance.`,
    advice: 'It is now only a backup.',
    action: OPEN_LINKS,
    alert: 'once',
  },

  privacyOn: { severity: 'info', summary: 'Privacy is on.', affects: 'both' },
  privacyAfterOutage: { ...AUTOMATIC_PRIVACY, summary: 'Privacy is on after ten minutes offline.' },
  privacyAfterAppClosed: { ...AUTOMATIC_PRIVACY, summary: 'Privacy is on because the app was closed.' },
  privacyStateUnreadable: {
    ...AUTOMATIC_PRIVACY,
    summary: 'Privacy is on because its saved state could not be read.',
  },
  privacyAfterCoverLost: {
    ...AUTOMATIC_PRIVACY,
    summary: 'Privacy is on because your cover could not be restored.',
    action: OPEN_OVERLAYS,
  },
  privacyEnding: {
    severity: 'warning',
    summary: 'The privacy card stays until the camera returns.',
    affects: 'both',
  },
  muted: { severity: 'info', summary: 'Mute is on.', affects: 'audio' },

  callInProgress: { severity: 'warning', summary: 'Paused for a call.', affects: 'both' },
  cameraStopped: {
    severity: 'warning',
    summary: 'The camera stopped and is restarting.',
    affects: 'video',
    alert: 'once',
  },
  insetCameraStopped: {
    severity: 'warning',
    summary: 'The inset’s camera stopped and is restarting.',
    alert: 'once',
  },
  microphoneDisconnected: {
    severity: 'warning',
    summary: ({ name }) => `${name} is disconnected.`,
    advice: 'Using the default microphone.',
    alert: 'once',
  },
  microphoneTaken: {
    severity: 'warning',
    summary: 'Another app is using the microphone.',
    affects: 'audio',
    alert: 'once',
  },
  microphoneSilent: {
    severity: 'warning',
    summary: 'The microphone is silent.',
    advice: 'Check its battery and cable.',
    alert: 'once',
  },

  recordingStorageLow: {
    severity: 'warning',
    summary: 'Recording stopped: storage is almost full.',
    action: { label: 'Recordings', route: '/recordings' },
    alert: 'once',
  },
  recordingWriteFailed: {
    severity: 'warning',
    summary: 'Recording stopped: the file could not be written.',
    alert: 'once',
  },
  phoneHot: {
    severity: 'warning',
    summary: 'The phone is too hot.',
    advice: 'Move it into the shade.',
    alert: 'repeating',
  },
  heatScreenDimmed: { severity: 'info', summary: 'To cool the phone, the screen is dimmed.', isEvent: true },
  heatPreviewSlowed: {
    severity: 'info',
    summary: 'To cool the phone, the screen is dimmed and the preview is slower.',
    isEvent: true,
  },
  heatOverlaysSlowed: {
    severity: 'info',
    summary: 'To cool the phone, the screen is dimmed, and the preview and overlays are slower.',
    isEvent: true,
  },
  heatInsetPaused: {
    severity: 'warning',
    summary: 'To cool the phone, the inset’s camera is off.',
    advice: 'It returns by itself unless you turn PiP off.',
    alert: 'once',
  },
  heatInsetWaiting: {
    severity: 'info',
    summary: 'The inset’s camera returns once you are zoomed out with the torch off.',
  },
  heatInsetRestored: {
    severity: 'warning',
    summary: 'The inset’s camera is coming back on.',
    alert: 'once',
    isEvent: true,
  },
  heatControlEnded: {
    severity: 'info',
    summary: 'The screen, preview and overlays are back to normal.',
    isEvent: true,
  },
  batteryLow: {
    severity: 'warning',
    summary: 'The battery is low.',
    advice: 'Plug in a charger.',
    alert: 'repeating',
  },

  sourceFailed: {
    severity: 'warning',
    summary: ({ name }) => `The source “${name}” did not load.`,
    action: OPEN_OVERLAYS,
  },
  sourceOffline: {
    severity: 'warning',
    summary: ({ name }) => `The server of the source “${name}” is down.`,
    action: OPEN_OVERLAYS,
  },
  sourceAwaited: {
    severity: 'info',
    summary: ({ name }) => `The cameras are hidden until “${name}” loads.`,
  },
  chatOffline: {
    severity: 'warning',
    summary: ({ name }) => `${name} chat is offline.`,
    action: OPEN_OVERLAYS,
  },
  chatChannelUnavailable: {
    severity: 'warning',
    summary: ({ name }) => `The chat of “${name}” cannot be joined.`,
    action: OPEN_OVERLAYS,
  },

  speechFailed: {
    severity: 'warning',
    summary: 'Speech is not working.',
    advice: 'Choose another voice, or stop the stream and restart the app.',
    action: { label: 'Speech', route: '/speech' },
    alert: 'once',
  },
  speechOutputUnknown: {
    severity: 'warning',
    summary: ({ name }) => `For speech: is “${name}” a pair of headphones?`,
    action: { label: 'Yes' },
  },
  obsNotStreaming: { severity: 'warning', summary: 'You are live, but OBS is not streaming.', alert: 'once' },
  obsOffline: { severity: 'info', summary: 'OBS does not answer, so its state is unknown.' },
  obsPrivacySceneMissing: {
    severity: 'warning',
    summary: ({ name }) => `OBS has no scene “${name}” to show during Privacy.`,
    advice: 'Tap OBS to choose another.',
  },
  obsWrongPassword: {
    severity: 'warning',
    summary: 'OBS refused the password.',
    action: { label: 'Destinations', route: '/destinations' },
  },

  crewMessage: {
    severity: 'warning',
    summary: ({ name, message }) => `${name} says: ${message}`,
    action: { label: 'Dismiss' },
    alert: 'message',
    isEvent: true,
  },
  chatCommandRan: defineCommandNotice('warning', 'ran'),
  chatCommandForbidden: defineCommandNotice('info', 'is not allowed to run'),
  chatCommandInvalid: defineCommandNotice('info', 'sent the unknown command'),
  chatCommandFailed: defineCommandNotice('info', 'could not run'),
  chatCommandLate: {
    severity: 'info',
    summary: ({ name, message }) => `“${message}” from ${name} may be delayed, so it did not run.`,
    isEvent: true,
  },
  chatCommandsLimited: {
    severity: 'info',
    summary: ({ name }) => `${name} is sending commands too quickly.`,
    isEvent: true,
  },

  panelLocked: {
    severity: 'warning',
    summary: 'Wrong PINs have locked the remote panel for a minute.',
    action: { label: 'Settings', route: '/settings/remote' },
    alert: 'once',
  },
  panelPaused: {
    severity: 'info',
    summary: 'The remote panel is paused on this new network.',
    action: { label: 'Resume' },
  },

  saveFailing: {
    severity: 'warning',
    summary: 'Could not save yet.',
    advice: 'Free some storage.',
    alert: 'toast',
  },
  keychainLocked: {
    severity: 'warning',
    summary: 'Your saved keys cannot be read yet.',
    advice: 'Unlock the phone.',
  },
  dataDamaged: {
    severity: 'warning',
    summary: 'Some saved data was damaged or missing.',
    advice: 'Check your settings, destinations and overlays.',
    action: { label: 'Dismiss' },
  },
} satisfies Record<string, NoticeDefinition>;

/** Timelines store these codes and the panel's API sends them, so a code is never renamed. */
export type NoticeCode = keyof typeof DEFINITIONS;

export const NOTICE_CATALOG: Record<NoticeCode, NoticeDefinition> = DEFINITIONS;
