import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { SheetHost } from '../components/ui';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { Stack } from './Stack';

/** `children` are `Stack.Screen` elements, of which the first is the initial route. */
export function RootStack({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
