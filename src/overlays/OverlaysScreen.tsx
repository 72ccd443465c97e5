import type { ReactElement } from 'react';
import { SourcesSection } from '../browser-sources/SourcesSection';
import { ChatSection } from '../chat/ChatSection';
import { useRuntime } from '../runtime/use-runtime';
import { Screen } from '../ui/Screen';

export function OverlaysScreen(): ReactElement {
  const { chat } = useRuntime();
  return (
    <Screen title="Overlays">
      <ChatSection chat={chat} />
      <SourcesSection />
    </Screen>
  );
}
