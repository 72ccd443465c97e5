import type { NoticeProps } from '../../../ui/Notice';
import type { CheckStep } from './check-run';
import type { PhoneCheckState } from './phone-check';

type Summary = Pick<NoticeProps, 'tone' | 'text'>;

const SUMMARIES: Record<Exclude<PhoneCheckState['status'], 'finished'>, Summary> = {
  idle: {
    tone: 'textMuted',
    text: 'Tries the cameras, microphone, encoders, overlays and links in under a minute, and sends nothing. Move the phone around while it runs.',
  },
  running: { tone: 'textMuted', text: 'Checking. Keep the app open, and move the phone around.' },
  cancelled: { tone: 'textMuted', text: 'The check was stopped.' },
  appHidden: {
    tone: 'warning',
    text: 'The check stopped because the screen was locked or the app was left.',
  },
  timedOut: { tone: 'warning', text: 'The phone was too slow to finish the check in a minute.' },
};

export function summarizeCheck({ status, steps }: PhoneCheckState, isEncoding: boolean): Summary {
  if (isEncoding) return { tone: 'textMuted', text: 'The check cannot run while you are live or recording.' };
  if (status !== 'finished') return SUMMARIES[status];

  const listNames = (stepStatus: CheckStep['status']): string =>
    steps
      .filter((step) => step.status === stepStatus)
      .map(({ name }) => name)
      .join(', ');
  if (listNames('failed')) return { tone: 'danger', text: `Failed: ${listNames('failed')}.` };
  if (listNames('warning'))
    return { tone: 'warning', text: `Nothing failed. Look at: ${listNames('warning')}.` };
  return { tone: 'good', text: 'Nothing failed.' };
}
