import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../shell/runtime/use-runtime';
import { Notice } from '../../ui/Notice';

export function NextStreamNotice(): ReactElement {
  const name = useStore(useRuntime().broadcast.destinationName);
  return <Notice tone="textMuted" text={`You are streaming to ${name}. Changes apply to the next stream.`} />;
}
