import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ErrorAnchor } from '../../../ui/ErrorAnchor';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { getKeyLabel } from '../describe-destination';
import { listStaleKeys } from './destination-form';
import type { DestinationEditor } from './use-destination-editor';

/** A corrected typo or another region keeps the keys, and another service must not get them, so it asks. */
export function StaleKeysQuestion({ editor }: { editor: DestinationEditor }): ReactNode {
  const { values, confirmKey } = editor;
  const staleKeys = listStaleKeys(values);
  if (staleKeys.length === 0) return null;

  function keepKeys(): void {
    for (const key of staleKeys) confirmKey(key, values[key]);
  }

  function removeKeys(): void {
    for (const key of staleKeys) confirmKey(key, '');
  }

  const keysText = staleKeys.map((key) => getKeyLabel(key, values.url)).join(' and ');
  const hostsText = uniq(staleKeys.map((key) => values.keyHosts[key])).join(' and ');
  return (
    <ErrorAnchor hasError style={styles.question}>
      <Notice tone="warning" text={`The server has changed. Keep the ${keysText} from ${hostsText}?`} />
      <ButtonRow>
        <Button label="Keep" accessibilityLabel={`Keep the ${keysText}`} onPress={keepKeys} />
        <Button label="Remove" accessibilityLabel={`Remove the ${keysText}`} onPress={removeKeys} />
      </ButtonRow>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.lg } });
