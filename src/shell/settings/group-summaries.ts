import { compact } from 'es-toolkit';
import { getLinkMode } from 'stream-engine';
import { getChannelKey } from '../../features/chat-commands/command-settings';
import { describeStatus } from '../../features/obs/describe-status';
import { applyStreamLimits } from '../../stream/stream-limits';
import type { Runtime } from '../runtime/runtime';

/** The current values of a settings group, in one line. It runs again when a store that it reads changes. */
export type SummarizeGroup = (runtime: Runtime) => string;

function joinValues(values: (string | false)[]): string {
  return compact(values).join(' · ') || 'Off';
}

function formatSwitch(label: string, isOn: boolean): string {
  return `${label} ${isOn ? 'on' : 'off'}`;
}

export function summarizeDestinations({ broadcast }: Runtime): string {
  return broadcast.destinationName.getState() ?? 'Choose where the stream goes';
}

export function summarizeEncoding({ broadcast, cameraManager, settings }: Runtime): string {
  const { resolution, videoBitrateMaxKbps } = applyStreamLimits(
    settings.getState(),
    broadcast.limits.getState(),
  );
  return joinValues([
    resolution,
    `${cameraManager.selection.getState().fps} fps`,
    `${videoBitrateMaxKbps} kbps`,
  ]);
}

export function summarizeCameras({ settings }: Runtime): string {
  return joinValues(['Stabilization', formatSwitch('Mirror', settings.getState().mirrorFrontCamera)]);
}

export function summarizePip({ cameraManager }: Runtime): string {
  return formatSwitch('Inset', cameraManager.selection.getState().isPipActive);
}

export function summarizeLinks({ dataBudget, links }: Runtime): string {
  const { modes } = dataBudget.plan.getState();
  const usableLinks = links
    .getState()
    .filter((link) => link.isAvailable && getLinkMode(modes, link) !== 'off');
  return usableLinks.length > 0 ? joinValues(usableLinks.map(({ name }) => name)) : 'No link';
}

export function summarizeSparePhones({ moblink }: Runtime): string {
  return moblink.settings.getState().isServerEnabled ? 'Accepting relays' : 'Off';
}

export function summarizeRelay({ moblink }: Runtime): string {
  return moblink.settings.getState().isRelayEnabled ? 'Lending mobile data' : 'Off';
}

export function summarizeSpeech({ speech }: Runtime): string {
  const { readsNotices, readsPaidEvents, readsChat } = speech.settings.getState();
  return joinValues([readsNotices && 'Notices', readsPaidEvents && 'Paid events', readsChat && 'Chat']);
}

export function summarizeHeat({ settings }: Runtime): string {
  const { tempWarnC, alertsEnabled } = settings.getState();
  return joinValues([`Warns at ${tempWarnC} °C`, formatSwitch('Vibrate', alertsEnabled)]);
}

export function summarizeRemotePanel({ settings }: Runtime): string {
  return settings.getState().remoteEnabled ? 'On' : 'Off';
}

export function summarizeChat({ chat, chatCommands }: Runtime): string {
  const { ownChannelKeys } = chatCommands.getState();
  const hasOwnChannel = chat.channels
    .getState()
    .channels.some((channel) => channel.enabled && ownChannelKeys.includes(getChannelKey(channel)));
  return formatSwitch('Commands', hasOwnChannel);
}

export function summarizeObs({ obs }: Runtime): string {
  const status = obs.status.getState();
  return status.connection === 'none' ? 'Off' : describeStatus(status).text;
}
