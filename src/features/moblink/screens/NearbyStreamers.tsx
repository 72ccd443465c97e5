import { uniqBy } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import type { DiscoveredStreamer } from '../../../services/discovery-service';
import { Notice } from '../../../ui/Notice';
import { LinkRow } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { formatStreamerUrl } from '../protocol/pairing';
import { sanitizePeerName } from '../protocol/peer-name';
import { MoblinkContext } from './context';

const MAX_ROW_COUNT = 20;

export function NearbyStreamers({ onSelect }: { onSelect: (url: string) => void }): ReactElement {
  const { discovery, moblink } = useRequiredContext(MoblinkContext);
  const [streamers, setStreamers] = useState<DiscoveredStreamer[]>([]);
  useEffect(() => discovery.watchStreamers(setStreamers), [discovery]);

  const rows = streamers
    .filter(({ id }) => id !== moblink.settings.getState().deviceId)
    .flatMap(({ name, addresses, port }) =>
      addresses.map((address) => ({ name, url: formatStreamerUrl({ address, port }) })),
    );
  return (
    <Section title="On this network">
      {rows.length === 0 && <Notice tone="textMuted" text="Looking for streamers." />}
      {uniqBy(rows, ({ url }) => url)
        .slice(0, MAX_ROW_COUNT)
        .map(({ name, url }) => (
          <LinkRow
            key={url}
            label={sanitizePeerName(name, 'Streamer')}
            hint={url}
            onPress={() => onSelect(url)}
          />
        ))}
    </Section>
  );
}
