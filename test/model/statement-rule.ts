import type { Runtime } from '../../src/shell/runtime/runtime';
import type { Environment } from './environment';
import type { Receiver, Reception } from './receiver';

/** How long a statement may lag behind a change at the receiver. */
const DETECTION_TIMEOUT_MS = 3000;
/** Until then, a dead microphone cannot be told from a noise gate in a pause. */
const SILENCE_TIMEOUT_MS = 8000;
/** Until then, a dead camera cannot be told from one that is still opening. */
const FIRST_FRAME_TIMEOUT_MS = 4000;

interface StartTimes {
  streamStartedAtMs: number;
  camerasOpenedAtMs: number;
}

/** The values that a statement allows the receiver to have. */
type Claim = { [Field in keyof Reception]?: Reception[Field][] };

const HEALTHY_CLAIM: Claim = { video: ['camera'], inset: ['none', 'camera'], audio: ['microphone'] };

const CLAIMS_BY_PHRASE: Record<string, Claim> = {
  'see a still frame': { video: ['stillFrame'], inset: ['none', 'stillFrame'] },
  'see a card': { video: ['card'] },
  'see no camera': { video: ['black'], inset: ['none'] },
  'see the inset on black': { video: ['black'], inset: ['camera', 'stillFrame'] },
  'see the inset on a still frame': { video: ['stillFrame'], inset: ['camera'] },
  'have no picture': { video: ['none'] },
  'hear nothing': { audio: ['none', 'silence'] },
};

function listNoticeClaims(text: string): [string, Claim][] {
  const phrases =
    /\bViewers ([^.]*)/i.exec(text)?.[1].replace(' under your overlays', '').split(' and ') ?? [];
  return phrases.map((phrase) => {
    if (!CLAIMS_BY_PHRASE[phrase]) throw new Error(`CLAIMS_BY_PHRASE has no entry for "${phrase}"`);
    return [`Viewers ${phrase}`, CLAIMS_BY_PHRASE[phrase]];
  });
}

function listClaims({ notices, onAir, session }: Runtime, noticeFreeDurationMs: number): [string, Claim][] {
  const { video, inset, audio } = onAir.getState();
  const claims = notices.getState().flatMap(({ text }) => listNoticeClaims(text));
  claims.push(['onAir', { video: [video], inset: [inset], audio: [audio] }]);
  if (session.status.getState().state !== 'live') {
    claims.push(['A state other than Live', { video: ['none'], audio: ['none'] }]);
  } else if (noticeFreeDurationMs > DETECTION_TIMEOUT_MS) {
    // The Privacy notice ends with the tap, and the card only when the cameras deliver new frames.
    claims.push(['Live without a notice', HEALTHY_CLAIM]);
  }
  return claims;
}

/** Each statement about viewers holds, once the app has had time to detect the receiver's latest change. */
export function createStatementRule(environment: Environment, { reception, changeTimesMs }: Receiver) {
  let noticeShownAtMs = 0;

  function isOverdue(field: string, values: string[], { streamStartedAtMs, camerasOpenedAtMs }: StartTimes) {
    const isCameraMissing = values.includes('camera') && reception.video !== 'none';
    if (isCameraMissing && environment.nowMs - camerasOpenedAtMs <= FIRST_FRAME_TIMEOUT_MS) return false;
    const isSilenceUndetected = reception[field] === 'silence' && environment.microphone === 'dead';
    const timeoutMs = isSilenceUndetected ? SILENCE_TIMEOUT_MS : DETECTION_TIMEOUT_MS;
    return (
      environment.nowMs - Math.max(changeTimesMs[field], environment.changedAtMs, streamStartedAtMs) >
      timeoutMs
    );
  }

  return {
    listFalseStatements: (runtime: Runtime, startTimes: StartTimes) => {
      if (runtime.notices.getState().length > 0) noticeShownAtMs = environment.nowMs;
      return listClaims(runtime, environment.nowMs - noticeShownAtMs).flatMap(([statement, claim]) =>
        Object.entries(claim)
          .filter(
            ([field, values]) => !values.includes(reception[field]) && isOverdue(field, values, startTimes),
          )
          .map(
            ([field, values]) =>
              `"${statement}" claims ${field} ${values.join(' or ')}, but it is ${reception[field]}`,
          ),
      );
    },
  };
}
