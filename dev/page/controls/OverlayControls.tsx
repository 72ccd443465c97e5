import type { ReactElement } from 'react';
import { requestBackend } from '../../backend-client';
import { SAMPLE_SOURCE_PATH } from '../../backend-protocol';
import type { PhoneHandle } from '../../phone/phone-handle';
import { Button, ControlGroup, ControlRow } from './inputs';

const SAMPLE_SOURCE_NAME = 'Sample overlay';

function addSampleSource({ runtime: { browserSources } }: PhoneHandle): Promise<void> {
  return browserSources.saveSource(
    { name: SAMPLE_SOURCE_NAME, content: { url: location.origin + SAMPLE_SOURCE_PATH } },
    browserSources.getState().find(({ name }) => name === SAMPLE_SOURCE_NAME)?.id,
  );
}

export function OverlayControls({ phone }: { phone: PhoneHandle | undefined }): ReactElement {
  return (
    <ControlGroup title="Overlays">
      <ControlRow label="Web layers">
        <Button label="Add a sample source" onPress={() => phone && addSampleSource(phone)} />
        <Button label="Crash all" onPress={() => requestBackend('POST', 'web-layers/crash')} />
      </ControlRow>
    </ControlGroup>
  );
}
