import { type ReactElement, useState } from 'react';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { LinkRow } from '../../../ui/Row';

export function BondingNote(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const closeDialog = (): void => setOpen(false);
  return (
    <>
      <LinkRow label="Bonding needs a relay" hint="Learn more" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog
          title="Bonding needs a relay"
          footer={<Button label="Close" onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <AppText>
            With a stream key, the phone sends over Wi-Fi or cellular, one at a time. If that link fails, it
            moves to the other, and viewers see a short break.
          </AppText>
          <AppText>
            Bonding sends over both at once. It needs a relay: a server that joins them again and passes the
            stream on. Rent an SRTLA relay or run your own, then choose SRT or SRTLA here and paste its
            address.
          </AppText>
        </Dialog>
      )}
    </>
  );
}
