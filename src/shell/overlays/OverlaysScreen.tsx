import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SourcesSection } from '../../features/browser-sources/SourcesSection';
import { ChatSection } from '../../features/chat/ChatSection';
import { LinkRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function OverlaysScreen(): ReactElement {
  return (
    <Screen title="Overlays">
      <ChatSection />
      <SourcesSection />
      <Section>
        <LinkRow
          label="Privacy card"
          hint="Your own words and image"
          onPress={() => router.navigate('/privacy-card')}
        />
      </Section>
    </Screen>
  );
}
