import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { isBatteryLow } from '../../features/alerts/device-notices';
import { formatTimeLeft } from '../../features/heat/battery-time';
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
  const { batteryMinutesLeft, environment } = useRuntime();
  const battery = useStore(environment, (state) => state.battery);
  const minutesLeft = useStore(batteryMinutesLeft);
  if (battery.levelPct === undefined) return null;
  const text = `${Math.round(battery.levelPct)}%`;
  const timeLeft = minutesLeft === undefined ? undefined : formatTimeLeft(minutesLeft);
  const isLow = isBatteryLow(battery);
  const powerIcon = battery.isCharging ? Zap : BatteryMedium;
  return (
    <Chip
      caption={timeLeft ?? 'Battery'}
      text={text}
      icon={isLow ? TriangleAlert : powerIcon}
      tone={isLow ? 'danger' : 'text'}
      accessibilityLabel={`Battery: ${text}${isLow ? ' Low' : ''}${timeLeft ? `, ${timeLeft} left` : ''}`}
    />
  );
}
