import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { LinkRow } from '../../ui/Row';
import { contentStyle, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import notices from './generated/notices.json';

function LicenseRow({ name, license, textIndex }: (typeof notices.libraries)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.rows}>
      <LinkRow label={name} hint={license} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Section>
          <AppText variant="caption" selectable>
            {notices.texts[textIndex]}
          </AppText>
        </Section>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  return (
    <Screen title="Open-source licences" isScrollable={false}>
      <FlatList
        data={notices.libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        contentContainerStyle={[contentStyle, styles.rows]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
