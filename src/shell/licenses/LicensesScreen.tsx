import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { LinkRow } from '../../ui/Row';
import { contentStyle, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import notices from './generated/notices.json';
import { getLicenseText, type Library } from './license-text';

function LicenseRow({ library }: { library: Library }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.rows}>
      <LinkRow label={library.name} hint={library.license} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Section>
          <AppText variant="caption" selectable>
            {getLicenseText(library)}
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
        renderItem={({ item }) => <LicenseRow library={item} />}
        contentContainerStyle={[contentStyle, styles.rows]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
