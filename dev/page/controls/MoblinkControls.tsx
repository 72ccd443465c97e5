import type { ReactElement } from 'react';
import { formatPairingCode } from '../../../src/features/moblink/protocol/pairing';
import { updateEnvironment } from '../../environment/environment-store';
import { NEARBY_STREAMER } from '../../environment/moblink-peers';
import { Button, ControlGroup, ControlRow, FlagButton } from './inputs';
import { LinkControls } from './NetworkControls';

export function MoblinkControls(): ReactElement {
  return (
    <ControlGroup title="Spare phones">
      <LinkControls name="firstRelay" label="Relay 1" />
      <LinkControls name="secondRelay" label="Relay 2" />
      <LinkControls name="thirdRelay" label="Relay 3" />
      <ControlRow label="This phone">
        <FlagButton label="Hotspot" flag="isHotspotEnabled" />
      </ControlRow>
      <ControlRow label="Streamer">
        <FlagButton label="Nearby" flag="isStreamerNearby" />
        <Button
          label="Show its code"
          onPress={() => updateEnvironment({ qrCodeText: formatPairingCode(NEARBY_STREAMER) })}
        />
      </ControlRow>
    </ControlGroup>
  );
}
