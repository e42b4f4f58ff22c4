import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { ColorsContext } from './useColors';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} size={size} color={color} />
  ),
};

// Built on DefaultTheme in both schemes: an import of MD3DarkTheme bundles all of Paper.
function buildPaperTheme(colors: ThemeColors): MD3Theme {
  const inverseColors = colors.isDark ? LIGHT_COLORS : DARK_COLORS;
  const { card, tones } = colors;
  return {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: tones.accent.background,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: tones.accent.background,
      onSecondaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: tones.danger.foreground,
      errorContainer: tones.danger.background,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

/** Must be an ancestor of BottomSheetModalProvider, so that sheets get the theme and dialogs cover them. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
