import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from './useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors.isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.badge,
      },
    }),
    [colors],
  );
}
