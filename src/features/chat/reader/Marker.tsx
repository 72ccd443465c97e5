import AtSign from 'lucide-react-native/icons/at-sign';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { chatColors, colors, fonts, radii } from '../../../ui/theme';
import { PLATFORM_NAMES, type Platform } from '../events/chat-events';

const MARKER_SIZE = 16;
const MARKERS = {
  paid: { icon: Gift, label: 'Paid', color: colors.warning },
  mention: { icon: AtSign, label: 'Mentions you', color: chatColors.mention },
  hidden: { icon: EyeOff, label: 'Hidden from viewers', color: colors.textMuted },
  broadcaster: { icon: Video, label: 'Broadcaster', color: colors.danger },
  moderator: { icon: Shield, label: 'Moderator', color: colors.good },
  vip: { icon: Gem, label: 'VIP', color: chatColors.vip },
  subscriber: { icon: Star, label: 'Subscriber', color: colors.warning },
};

export function Marker({ kind }: { kind: keyof typeof MARKERS }): ReactElement {
  const { icon: Icon, label, color } = MARKERS[kind];
  return (
    <View accessible role="img" aria-label={label} style={styles.marker}>
      <Icon color={color} size={MARKER_SIZE} strokeWidth={2.5} />
    </View>
  );
}

export function PlatformMarker({ platform }: { platform: Platform }): ReactElement {
  const name = PLATFORM_NAMES[platform];
  return (
    <Text
      aria-label={name}
      allowFontScaling={false}
      style={[styles.marker, styles.platform, { backgroundColor: chatColors[platform] }]}
    >
      {name.charAt(0)}
    </Text>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, transform: [{ translateY: 2 }] },
  platform: {
    borderRadius: radii.chip / 2,
    overflow: 'hidden',
    color: colors.textOnLight,
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: MARKER_SIZE,
    textAlign: 'center',
  },
});
