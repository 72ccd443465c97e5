import { Fragment, type ReactElement } from 'react';
import { useStore } from '../../src/lib/state/use-store';
import type { PhoneHandle } from '../phone/phone-handle';

const RECENT_VIBRATION_COUNT = 5;

export function ActivityPanel({ activity }: Pick<PhoneHandle, 'activity'>): ReactElement {
  const {
    vibrations,
    shares,
    utterances,
    settingsOpenCount,
    isKeptAwake,
    brightnessLimit,
    isBackgroundStreaming,
    isBackgroundRelaying,
  } = useStore(activity);
  const rows = {
    'Kept awake': isKeptAwake ? 'Yes' : 'No',
    'Screen dimmed': brightnessLimit < 1 ? `To ${brightnessLimit * 100} %` : 'No',
    'Runs in background': isBackgroundStreaming || isBackgroundRelaying ? 'Yes' : 'No',
    'Vibration pulses': vibrations.slice(-RECENT_VIBRATION_COUNT).join(', ') || 'None',
    'Last spoken': utterances.at(-1)?.text ?? 'Nothing',
    'Opened settings': `${settingsOpenCount}×`,
    Shared: `${shares.length}×`,
  };

  return (
    <section className="activity" aria-label="What the phone did">
      <div className="pane-heading">
        <h2>What the phone did</h2>
      </div>
      <dl>
        {Object.entries(rows).map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
      </dl>
      {shares.length > 0 && <pre>{shares.at(-1)}</pre>}
    </section>
  );
}
