import type { ReactElement } from 'react';
import { SourcesSection } from '../browser-sources/SourcesSection';
import { ChatSection } from '../chat/ChatSection';
import { Screen } from '../ui/Screen';

export function OverlaysScreen(): ReactElement {
  return (
    <Screen title="Overlays">
      <ChatSection />
      <SourcesSection />
    </Screen>
  );
}
