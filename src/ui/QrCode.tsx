import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from './theme';

const MODULE_SIZE_DP = 5;
/** The margin that the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { border: QUIET_ZONE_MODULE_COUNT, ecc: 'M' });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size * MODULE_SIZE_DP} height={size * MODULE_SIZE_DP} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill={colors.white} />
        <Path d={squares.join('')} fill={colors.black} />
      </Svg>
    </View>
  );
});
