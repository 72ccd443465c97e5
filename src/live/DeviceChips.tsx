import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { isBatteryLow } from '../alerts/alerts';
import type { HeatSeverity } from '../heat/heat';
import { useRuntime } from '../runtime/use-runtime';
import { Chip } from '../ui/Chip';
import { colors } from '../ui/theme';

const HEAT_COLORS: Record<HeatSeverity, string> = {
  unknown: colors.textMuted,
  normal: colors.good,
  warning: colors.warning,
  critical: colors.danger,
};

export function HeatChip(): ReactElement {
  const { heat } = useRuntime();
  const label = useStore(heat, (status) => status.label);
  const severity = useStore(heat, (status) => status.severity);
  return <Chip name="Temperature" text={label} icon={Thermometer} color={HEAT_COLORS[severity]} />;
}

export function BatteryChip(): ReactNode {
  const battery = useStore(useRuntime().environment, (environment) => environment.battery);
  if (battery.levelPct === undefined) return null;
  const text = `${Math.round(battery.levelPct)}%`;
  if (isBatteryLow(battery))
    return <Chip name="Battery" text={text} icon={BatteryWarning} color={colors.danger} />;
  return <Chip name="Battery" text={text} icon={battery.isCharging ? BatteryCharging : BatteryMedium} />;
}
