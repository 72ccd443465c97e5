import Activity from 'lucide-react-native/icons/activity';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import type { StreamServerConfig } from 'stream-engine';
import { parseNumber } from '../../../lib/parsing/parse-number';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { findLatencyWarning } from '../address/value-warnings';
import { ConnectionTestDialog } from '../connection-test/ConnectionTestDialog';
import { ABORT_MESSAGES } from '../connection-test/report-summary';
import { hasSrtOptions, resolveBonding } from './destination-form';
import type { DestinationEditor } from './use-destination-editor';
import { ValueWarningNotice } from './ValueWarningNotice';

interface ConnectionSectionProps {
  editor: DestinationEditor;
  isStreaming: boolean;
}

export function ConnectionSection({ editor, isStreaming }: ConnectionSectionProps): ReactElement {
  const { form, values } = editor;
  const [testedServer, setTestedServer] = useState<StreamServerConfig>();

  function openTest(): void {
    const server = editor.validateServer();
    if (server) Keyboard.dismiss();
    setTestedServer(server);
  }

  return (
    <Section title="Connection" note={isStreaming ? ABORT_MESSAGES.streamActive : undefined}>
      {hasSrtOptions(values) && (
        <FormTextField
          control={form.control}
          name="latencyMs"
          label="Latency"
          unit="ms"
          hint="More latency rides out longer gaps in the signal"
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
      {!form.formState.errors.latencyMs && (
        <ValueWarningNotice warning={findLatencyWarning(parseNumber(values.latencyMs, 'ms'))} />
      )}
      {values.kind === 'srt' && (
        <SwitchRow
          label="Bonding"
          hint="Wi-Fi and cellular together. Needs the server’s SRTLA port."
          value={resolveBonding(values)}
          onChange={(isBonded) => form.setValue('bondingChoice', isBonded, { shouldDirty: true })}
        />
      )}
      <Button label="Test connection" icon={Activity} disabled={isStreaming} onPress={openTest} />
      {testedServer && (
        <ConnectionTestDialog server={testedServer} onClose={() => setTestedServer(undefined)} />
      )}
    </Section>
  );
}
