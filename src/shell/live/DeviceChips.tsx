import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { isBatteryLow } from '../../features/alerts/device-notices';
import { HEAT_TONES } from '../../features/heat/heat';
import { useStore } from '../../lib/state/use-store';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from './Chip';

export function HeatChip(): ReactElement {
  const { severity, label, degreesText, levelText } = useStore(useRuntime().heat);
  return (
    <Chip
      caption={levelText ?? 'Temp'}
      text={degreesText}
      tone={HEAT_TONES[severity]}
      accessibilityLabel={`Temperature: ${label}`}
    />
  );
}

export function BatteryChip(): ReactNode {
  const battery = useStore(useRuntime().environment, (environment) => environment.battery);
  if (battery.levelPct === undefined) return null;
  const text = `${Math.round(battery.levelPct)}%`;
  if (isBatteryLow(battery)) {
    return (
      <Chip
        caption="Battery"
        text={text}
        icon={TriangleAlert}
        tone="danger"
        accessibilityLabel={`Battery: ${text} Low`}
      />
    );
  }
  return <Chip caption="Battery" text={text} icon={battery.isCharging ? Zap : undefined} />;
}
