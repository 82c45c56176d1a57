import './i18n';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setAdapters, type Adapters } from './adapters/adapters';
import { ModalHost } from './components/common/ModalHost';
import { OfflineBanner } from './components/common/OfflineBanner';
import { ToastHost } from './components/common/ToastHost';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { watchInviteLinks } from './navigation/inviteLinks';
import { SessionSwitch } from './navigation/SessionSwitch';
import { setConnection, type FirebaseConnection } from './services/firebaseConnection';
import { appearanceStore } from './stores/appearanceStore';
import { startSession, useSession } from './stores/sessionStore';
import type { ColorScheme } from './theme/theme';
import { ThemeProvider } from './theme/ThemeProvider';

export interface AppProps {
  connection: FirebaseConnection;
  adapters: Adapters;
}

function usePreferredColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = appearanceStore((state) => state.themePreference);
  return themePreference === 'system' ? systemScheme : themePreference;
}

export function App({ connection, adapters }: AppProps): ReactElement {
  const colorScheme = usePreferredColorScheme();
  const session = useSession();
  useFonts(Ionicons.font);

  // No screen renders until the session has started, so none sees the adapters unset.
  useEffect(() => {
    setConnection(connection);
    setAdapters(adapters);
    return startSession();
  }, [connection, adapters]);
  useEffect(watchInviteLinks, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>
            {/* The key closes open sheets together with the screens that they belong to. */}
            <ModalHost key={session.status}>
              <OfflineBanner />
              <SessionSwitch session={session} />
            </ModalHost>
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
