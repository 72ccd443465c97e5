import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Link } from '../../features/links/link';
import { useLinkDisplay } from '../../features/links/use-link-display';
import type { RelayHealth } from '../../features/moblink/protocol/messages';
import {
  describeRelayHealth,
  isRelayBatteryLow,
  isRelayHot,
} from '../../features/moblink/streamer/relay-health';
import { useStore } from '../../lib/state/use-store';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';

function getHealthIcon(health: RelayHealth): LucideIcon | undefined {
  if (isRelayHot(health)) return Thermometer;
  return isRelayBatteryLow(health) ? BatteryLow : undefined;
}

export function LinkChip({ link, style }: { link: Link; style?: StyleProp<ViewStyle> }): ReactNode {
  const { text, tone } = useLinkDisplay(link);
  const relays = useStore(useRuntime().moblink.streamer.relays);
  const health = relays.find(({ linkId }) => linkId === link.id)?.health ?? {};
  const healthText = describeRelayHealth(health);
  return (
    <Chip
      caption={link.name}
      text={text}
      tone={tone}
      icon={getHealthIcon(health)}
      accessibilityLabel={healthText && `${link.name}: ${text}, ${healthText}`}
      style={style}
    />
  );
}
