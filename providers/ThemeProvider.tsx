import { mapKeys } from 'es-toolkit/object/mapKeys';
import { mapValues } from 'es-toolkit/object/mapValues';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/theme';
import { useRequiredContext } from '@/providers/requiredContext';
import { useServices } from '@/providers/ServicesProvider';
import { useAppStore } from '@/providers/StoreProvider';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const ThemeContext = createContext<Theme | null>(null);

/** The variables behind the color classes of tailwind.config.js. */
const THEME_VARIABLES = mapValues(THEME_COLORS, (colors) =>
  vars(mapKeys(colors, (_value, token) => `--${token}`)),
);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useServices();
  const preference = useStore(useAppStore().state, (state) => state.document.profile.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const colors = THEME_COLORS[scheme];

  useEffect(() => {
    system.applyTheme(preference, colors.background);
  }, [system, preference, colors]);

  return (
    <ThemeContext value={{ scheme, colors }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={THEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'Theme');
}
