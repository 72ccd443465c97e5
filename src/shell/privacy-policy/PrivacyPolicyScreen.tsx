import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { PRIVACY_POLICY_SECTIONS } from './sections';

export function PrivacyPolicyScreen(): ReactElement {
  return (
    <Screen title="Privacy policy">
      {PRIVACY_POLICY_SECTIONS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText selectable>{text}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
