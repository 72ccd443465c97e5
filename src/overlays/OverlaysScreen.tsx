import type { ReactElement } from 'react';
import { SourcesSection } from '../browser-sources/SourcesSection';
import { Screen } from '../ui/Screen';

export function OverlaysScreen(): ReactElement {
  return (
    <Screen title="Overlays">
      <SourcesSection />
    </Screen>
  );
}
