import { maxBy, sortBy, uniqBy } from 'es-toolkit';
import type {
  ConnectionTestStep,
  ConnectionTestStepEvent,
  LinkType,
  StreamServerConfig,
} from 'stream-engine';
import { FAILURE_MESSAGES, LINK_TYPES } from '../../../stream/messages';
import type { Tone } from '../../../ui/theme';
import type { AbortReason, ConnectionTestReport } from './connection-test';

export const STEP_LABELS: Record<ConnectionTestStep, string> = {
  lookup: 'Name look-up',
  registration: 'SRTLA registration',
  roundTrip: 'Round trip',
  handshake: 'SRT handshake',
  passphrase: 'Passphrase',
  streamId: 'Stream ID',
  certificate: 'Certificate',
  rtmpHandshake: 'RTMP handshake',
  streamKey: 'Stream key',
};

const RTMP_STEPS: ConnectionTestStep[] = ['lookup', 'roundTrip', 'certificate', 'rtmpHandshake', 'streamKey'];
const SRT_STEPS: ConnectionTestStep[] = [
  'lookup',
  'registration',
  'roundTrip',
  'handshake',
  'passphrase',
  'streamId',
];

export const ABORT_MESSAGES: Record<AbortReason, string> = {
  noNetwork: FAILURE_MESSAGES.noNetwork,
  streamActive: 'The test is not available while you are live.',
  tooManyRefusals:
    'Wait a minute before the next test. Some servers block a phone that they refuse too often.',
  cancelled: 'The test did not finish. Run it again.',
};

export interface TestedLink {
  networkId: string;
  type: LinkType;
  name: string;
  steps: ConnectionTestStepEvent[];
}

export interface TestSummary {
  tone: Exclude<Tone, 'text'>;
  text: string;
}

export function listSteps(server: StreamServerConfig): ConnectionTestStep[] {
  return 'protocol' in server ? RTMP_STEPS : SRT_STEPS;
}

/** In the order of the Live screen's chips, whichever link answered first. */
export function listTestedLinks({ steps }: ConnectionTestReport): TestedLink[] {
  const links = uniqBy(steps, ({ networkId }) => networkId).map(({ networkId, linkType, linkName }) => ({
    networkId,
    type: linkType,
    name: linkName,
    steps: steps.filter((step) => step.networkId === networkId),
  }));
  return sortBy(links, [({ type }) => LINK_TYPES.indexOf(type)]);
}

export function summarizeReport(report: ConnectionTestReport): TestSummary {
  if (report.status === 'running') return { tone: 'textMuted', text: 'Testing…' };
  if (report.status !== 'finished') return { tone: 'warning', text: ABORT_MESSAGES[report.status] };

  const failures = report.steps.filter(({ result }) => result === 'failed');
  // The link that got furthest says most about the server. The others may only lack signal.
  const failure = maxBy(failures, ({ step }) => [...SRT_STEPS, ...RTMP_STEPS].indexOf(step));
  if (!failure) return { tone: 'good', text: 'Ready to stream. The server accepted the connection.' };

  const stepLabel = STEP_LABELS[failure.step];
  const hasPassingLink = listTestedLinks(report).some(
    (link) => !failures.some(({ networkId }) => networkId === link.networkId),
  );
  if (!hasPassingLink) {
    return {
      tone: 'danger',
      text: `${stepLabel} failed. ${FAILURE_MESSAGES[failure.cause ?? 'noResponse']}`,
    };
  }
  return {
    tone: 'warning',
    text: `${stepLabel} failed on ${failure.linkName}. You can stream without it. Check its signal, and that it has internet access.`,
  };
}
