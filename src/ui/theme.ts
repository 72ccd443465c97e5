export const colors = {
  background: '#141210',
  surface: '#201D1A',
  button: '#332E29',
  buttonEdge: '#0A0908',
  outline: '#7D746A',
  divider: '#38332D',
  text: '#F4EEE3',
  textEdge: '#9C9385',
  textMuted: '#BDB4A6',
  textOnLight: '#1A120C',
  accent: '#FF6B1F',
  accentEdge: '#A63F0B',
  onAir: '#D92419',
  onAirEdge: '#84130C',
  good: '#63D98E',
  warning: '#FFC53D',
  danger: '#FF7A6E',
  scrim: 'rgba(20, 18, 16, 0.86)',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const linkColors = {
  wifi: '#6CC4FF',
  cellular: '#FF9A5C',
  ethernet: '#C9A6FF',
  relay: '#FF9ED2',
} as const;

export const chatColors = {
  twitch: '#B58AFF',
  kick: '#53FC18',
  vip: '#FF7AD9',
  mention: '#6CC4FF',
  mentionBackground: '#1C3140',
  paidBackground: '#3B2F14',
} as const;

export type Tone = 'text' | 'textMuted' | 'good' | 'warning' | 'danger';

export const fonts = { medium: 'SpaceGrotesk_500Medium', bold: 'SpaceGrotesk_700Bold' } as const;

export const lineHeights = { heading: 18, body: 22, caption: 19 } as const;

export const maxFontScales = {
  /** The largest at which five buttons fit across the small phone with their labels whole. */
  iconLabel: 1.15,
  /** For text over the preview and in headers. */
  compact: 1.25,
  /** For titles, footers and narrow panels. */
  medium: 1.5,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { chip: 8, button: 12, panel: 16 } as const;

export const sizes = {
  touchTarget: 48,
  stackedButtonWidth: 64,
  stackedButtonHeight: 52,
  buttonEdge: 3,
  icon: 20,
  contentMaxWidth: 640,
} as const;
