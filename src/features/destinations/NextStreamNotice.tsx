import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Notice } from '../../ui/Notice';
import { DestinationsContext } from './context';

export function NextStreamNotice(): ReactElement {
  const name = useStore(useRequiredContext(DestinationsContext).broadcast.destinationName);
  return <Notice tone="textMuted" text={`You are streaming to ${name}. Changes apply to the next stream.`} />;
}
