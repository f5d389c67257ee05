export const colors = {
  primary: '#006657',
  primaryLight: '#0A7D6B',
  primaryDark: '#10312B',
  primaryTint: '#D9EBE5',
  primaryBorder: '#A8C9C2',
  accent: '#BC955C',
  accentLight: '#DDC9A3',
  accentDark: '#8F6A32',
  accentTint: '#F6ECDB',
  accentText: '#76541F',
  danger: '#9F2241',
  dangerTint: '#FDF2F4',
  dangerBand: '#FBE4EA',
  background: '#E8F0EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F2ED',
  divider: '#E7E1D7',
  disabled: '#E2DDD2',
  outline: '#786F60',
  text: '#212121',
  textSecondary: '#5C5346',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E8F0EE',
  heartRate: '#B93C28',
  heartRateTint: '#FCEBE6',
  bloodOxygen: '#0B6591',
  bloodOxygenTint: '#E3F1F8',
  sleep: '#4B4A9F',
  sleepTint: '#ECECF9',
  sleepAwake: '#D99A3D',
  sleepRem: '#7FA6E8',
  sleepLight: '#7473CF',
  sleepDeep: '#35347D',
  glass: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(16, 49, 43, 0.55)',
  transparent: 'transparent',
};

/** @typedef {keyof typeof tones} Tone */

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  accent: { color: colors.accentText, tint: colors.accentTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
  neutral: { color: colors.textSecondary, tint: colors.surfaceMuted },
  heartRate: { color: colors.heartRate, tint: colors.heartRateTint },
  bloodOxygen: { color: colors.bloodOxygen, tint: colors.bloodOxygenTint },
  sleep: { color: colors.sleep, tint: colors.sleepTint },
  glass: { color: colors.onPrimary, tint: colors.glass },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 14, control: 16, card: 20, tile: 24, full: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(16, 49, 43, 0.08)' },
};

export const textVariants = {
  metric: {
    fontSize: 36,
    lineHeight: 42,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  axis: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
};
