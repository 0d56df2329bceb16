import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState, type JSX } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { chooseLanguage, createI18n } from '../../i18n/create-i18n';
import { ThemeProvider } from '../../themes/theme-provider';
import { localeReader } from '../locale-reader';
import { hideSplashScreen } from '../splash-screen';

interface StartupFailureScreenProps {
  onRetry: () => void;
}

/** The stored preferences are unreadable here, so it uses the system's theme and language. */
export function StartupFailureScreen({
  onRetry,
}: StartupFailureScreenProps): JSX.Element {
  const [i18n] = useState(() =>
    createI18n(chooseLanguage(localeReader.getLanguageTags())),
  );

  useEffect(() => {
    void hideSplashScreen();
  }, []);

  return (
    <SafeAreaProvider>
      <ThemeProvider preference="system">
        <ScrollScreen>
          <EmptyState
            icon={LockKeyhole}
            tone="warning"
            title={i18n.t('startup:title')}
            message={i18n.t('startup:message')}
          >
            <PillButton label={i18n.t('common:retry')} onPress={onRetry} />
          </EmptyState>
        </ScrollScreen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
