import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LinkType } from 'stream-engine';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../runtime/use-runtime';
import { LINK_LABELS } from '../stream/messages';
import { Chip } from '../ui/Chip';
import { colors } from '../ui/theme';
import { getLinkDisplay } from './link-display';

const ICONS = { wifi: Wifi, cellular: Signal, ethernet: EthernetPort };

export function LinkChip({ type }: { type: LinkType }): ReactNode {
  const { session, environment, dataBudget } = useRuntime();
  const mode = useStore(dataBudget.plan, (plan) => plan.modes[type]);
  const isAvailable = useStore(environment, ({ networks }) =>
    networks.some((network) => network.type === type),
  );
  const isStreaming = useStore(session.status, (status) => status.isActive);
  const { text, tone } = useStore(
    session.stats,
    useShallow(({ links }) =>
      getLinkDisplay({ links: links.filter((link) => link.type === type), mode, isAvailable, isStreaming }),
    ),
  );
  if (type === 'ethernet' && !isAvailable) return null;
  return (
    <Chip name={LINK_LABELS[type]} text={text} icon={ICONS[type]} color={colors[tone]} style={styles.chip} />
  );
}

// Wide enough for every text, so the bar does not shift when a link goes down.
const styles = StyleSheet.create({ chip: { minWidth: 80 } });
