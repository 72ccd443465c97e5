import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';

export function ErrorScreen(props: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState icon={TriangleAlert} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
