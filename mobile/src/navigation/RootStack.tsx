import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHost } from '../components/ui';
import { createThemedStyles, useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { Stack } from './Stack';

/** `children` are `Stack.Screen` elements, of which the first is the initial route. */
export function RootStack({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  // Screens and sheets share one `KeyboardAvoidingView`, because one that mounts while the keyboard
  // is open gets no event on Android. An edge-to-edge Android window does not resize, so both
  // platforms need `padding`. The offset cancels the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      testID="root-stack"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.root}
    >
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
