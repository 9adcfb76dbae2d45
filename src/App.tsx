import { useDeferredValue, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext, type Services } from './context/ServicesContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { createI18n } from './data/content/i18n/createI18n';
import { selectLanguage } from './data/content/i18n/languageSelectors';
import type { Language } from './data/content/i18n/localeIndex';
import { selectFontScale, selectIsLaunched } from './data/device/deviceSlice';
import { createAppStore } from './data/store';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useAppSelector } from './hooks/useStore';
import { AppNavigator } from './Navigation/AppNavigator';
import { CrashScreen } from './screens/CrashScreen';

/** Shows the launch screen's colour until the settings and the language are loaded. */
function AppContent(): ReactElement {
  const { colors, isDark } = useTheme();
  const isLaunched = useAppSelector(selectIsLaunched);
  const [restartCount, setRestartCount] = useState(0);
  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isLaunched && (
        <ErrorBoundary
          key={restartCount}
          fallback={<CrashScreen onRestart={() => setRestartCount(restartCount + 1)} />}
        >
          <AppNavigator />
        </ErrorBoundary>
      )}
    </View>
  );
}

/** A change after the launch restyles every text, so it takes effect in an interruptible render. */
function useThemeLanguage(): Language {
  const language = useAppSelector(selectLanguage);
  const deferredLanguage = useDeferredValue(language);
  const wasLaunched = useDeferredValue(useAppSelector(selectIsLaunched));
  return wasLaunched ? deferredLanguage : language;
}

function ThemedApp(): ReactElement {
  useAppLifecycle();
  const language = useThemeLanguage();
  const fontScale = useAppSelector(selectFontScale);
  return (
    <ThemeProvider language={language} fontScale={fontScale}>
      <AppContent />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(createI18n);
  const [store] = useState(() => createAppStore({ services, i18n }));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <ThemedApp />
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
