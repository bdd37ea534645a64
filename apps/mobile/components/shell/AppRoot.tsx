// The root of the app: providers, the desk header and the stack that details open on.
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { PushBridge } from '@/components/push/PushBridge';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { colors } from '@/constants';
import { queryClient } from '@/lib/api';
import { watchNetwork } from '@/lib/online';
import { MemberContext, restoreSession, useSession, type Member } from '@/lib/session';
import { DeskHeader } from './DeskHeader';
import { GestureRoot } from './GestureRoot';
import { SessionGate } from './SessionGate';
import { SessionSync } from './SessionSync';

void SplashScreen.preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    card: colors.bar,
    primary: colors.accent,
  },
};

function useStartUp() {
  useEffect(() => {
    void restoreSession().finally(SplashScreen.hideAsync);
    const focus = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => focus.remove();
  }, []);
  useEffect(watchNetwork, []);
}

export function AppRoot() {
  const { restored, account } = useSession();
  useStartUp();
  if (!restored) return null;
  const member = account?.org ? (account as Member) : null;
  return (
    <GestureRoot style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={theme}>
          <MemberContext value={member}>
            <StatusBar style="light" />
            {member && (
              <>
                <SessionSync />
                <DeskHeader />
              </>
            )}
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => (
                <SessionGate route={route.name}>{children}</SessionGate>
              )}
            />
            {member && <PushBridge />}
            <ToastHost />
            <ConfirmHost />
          </MemberContext>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } });
