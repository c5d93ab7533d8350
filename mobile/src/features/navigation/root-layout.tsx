import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useSessionState } from '../../sync/use-session';
import { useTheme } from '../../ui/theme';
import { ENTRY_ROUTES, getEntryRoute } from './route-access';
import { usePendingLink } from './use-pending-link';

export function RootLayout(): ReactNode {
  const { dialogs, datePicker } = useDependencies();
  const { scheme, colors } = useTheme();
  const entryRoute = useSessionState(getEntryRoute);
  usePendingLink(entryRoute === '(member)');

  useEffect(() => hideSplashScreen(), []);
  // The system background shows behind transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        {ENTRY_ROUTES.map((name) => (
          <Stack.Protected key={name} guard={name === entryRoute}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
      <dialogs.Host />
      <datePicker.Host />
    </ThemeProvider>
  );
}
