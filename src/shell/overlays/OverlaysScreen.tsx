import type { ReactElement } from 'react';
import { SourcesSection } from '../../features/browser-sources/SourcesSection';
import { ChatSection } from '../../features/chat/ChatSection';
import { Screen } from '../../ui/Screen';

export function OverlaysScreen(): ReactElement {
  return (
    <Screen title="Overlays">
      <ChatSection />
      <SourcesSection />
    </Screen>
  );
}
