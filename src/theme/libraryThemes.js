import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { colors } from './tokens';

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.accentText,
    secondaryContainer: colors.accentTint,
    error: colors.danger,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.accentLight,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};
