import type { ReactNode } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Notice } from '../../ui/Notice';
import { DestinationsContext } from './context';

export function PlatformLimitsNotice(): ReactNode {
  const { broadcast } = useRequiredContext(DestinationsContext);
  const name = useStore(broadcast.destinationName);
  const limits = useStore(broadcast.limits);
  if (!limits) return null;

  const video = `${limits.supportsHevc ? 'video' : 'H.264 video'} up to ${limits.maxVideoKbps} kbps`;
  return (
    <Notice
      tone="textMuted"
      text={`${name} takes ${video} and sound up to ${limits.maxAudioKbps} kbps. The stream keeps to that by itself, and your settings stay as they are.`}
    />
  );
}
