import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { useColors } from '@/context/theme';
import { SetupSheet } from '@/screens/SetupSheet';
import { useSetupStore } from '@/stores/setupStore';

import { RootNavigator } from './RootNavigator';

/** One element, so that opening the sheet does not render the navigator again. */
const ROOT_NAVIGATOR = <RootNavigator />;

/** The screens, with the Setup sheet and the toasts above them. */
export function AppNavigation(): ReactElement {
  const colors = useColors();
  const setupRequest = useSetupStore((state) => state.request);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        primary: colors.accent,
      },
    }),
    [colors],
  );
  return (
    <NavigationContainer theme={theme}>
      <View aria-hidden={setupRequest !== null} collapsable={false} style={styles.screens}>
        {ROOT_NAVIGATOR}
      </View>
      {setupRequest && <SetupSheet request={setupRequest} />}
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
