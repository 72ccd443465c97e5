import type { ReactElement } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { AppText } from '../../../ui/AppText';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import type { Link } from '../../links/link';
import { useLinkDisplay } from '../../links/use-link-display';
import { describeRelayHealth } from '../streamer/relay-health';
import { MAX_LINK_COUNT } from '../streamer/relay-links';
import { MoblinkContext } from './context';

export function RelaysSection(): ReactElement {
  const { moblink, links: linkList } = useRequiredContext(MoblinkContext);
  const relays = useStore(moblink.streamer.relays);
  const hasServer = useStore(moblink.streamer.tunnelServer, (server) => server !== undefined);
  const links = useStore(linkList);
  return (
    <Section
      title="Relays"
      note={`A stream uses up to ${MAX_LINK_COUNT} links, and further relays wait. Each has a mode and an allowance under Links and data.`}
    >
      {!hasServer && <Notice tone="warning" text="Relays need a destination with bonding (SRTLA)." />}
      {relays.length === 0 && <Notice tone="textMuted" text="No relay is connected. Pair one below." />}
      {relays.map(({ linkId, name, health }) => {
        const link = links.find(({ id, isAvailable }) => id === linkId && isAvailable);
        return (
          <Row key={linkId} label={link?.name ?? name} hint={describeRelayHealth(health)}>
            {link ? <LinkState link={link} /> : <AppText tone="textMuted">Waiting</AppText>}
          </Row>
        );
      })}
    </Section>
  );
}

function LinkState({ link }: { link: Link }): ReactElement {
  const { text, tone } = useLinkDisplay(link);
  return (
    <AppText variant="strong" tone={tone}>
      {tone === 'good' ? `${text} Mbps` : text}
    </AppText>
  );
}
