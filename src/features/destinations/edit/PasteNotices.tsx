import { intersection } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { ParseWarning } from '../address/address';
import { describeSkippedEntries, WARNING_MESSAGES } from '../address/messages';
import type { ParsedAddress } from '../address/parse-address';
import { ImportDialog } from '../import/ImportDialog';
import { describePaste } from './describe-paste';

/** The other warnings are shown beside their fields, where they follow each edit. */
const PARSE_WARNINGS: ParseWarning[] = [
  'latency-converted',
  'unknown-parameter',
  'playback-left-out',
  'stream-id-left-out',
  'passphrase-left-out',
  'latency-left-out',
];

interface PasteNoticesProps {
  address: ParsedAddress;
  onImported: () => void;
}

/** What was taken from the last paste, and what was not. */
export function PasteNotices({ address, onImported }: PasteNoticesProps): ReactElement {
  const [isImporting, setImporting] = useState(false);
  const addressCount = 1 + address.otherAddresses.length;
  const isBareAddress =
    !address.streamId && !address.passphrase && !address.warnings.includes('text-ignored');
  const warningTexts = [
    ...intersection(address.warnings, PARSE_WARNINGS).map((warning) => WARNING_MESSAGES[warning]),
    ...describeSkippedEntries(address.skippedEntries),
  ];
  return (
    <>
      {!isBareAddress && <Notice tone="good" text={describePaste(address)} />}
      {warningTexts.map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
      {addressCount > 1 && (
        <>
          <Notice
            tone="textMuted"
            text={`You pasted ${addressCount} destinations. This form shows one of them.`}
          />
          <Button label={`Review all ${addressCount}`} onPress={() => setImporting(true)} />
        </>
      )}
      {isImporting && (
        <ImportDialog parsed={address} onImported={onImported} onClose={() => setImporting(false)} />
      )}
    </>
  );
}
