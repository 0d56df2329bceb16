import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type JSX } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { chooseLanguage, createI18n } from '../../i18n/create-i18n';
import { ThemeProvider } from '../../themes/theme-provider';

interface StartupFailureScreenProps {
  languageTags: string[];
  /** Resolves when the attempt has ended. A successful one unmounts this screen. */
  onRetry: () => Promise<void>;
}

/** The stored preferences are unreadable here, so it uses the system's theme and language. */
export function StartupFailureScreen({
  languageTags,
  onRetry,
}: StartupFailureScreenProps): JSX.Element {
  const [i18n] = useState(() => createI18n(chooseLanguage(languageTags)));
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>(
    'idle',
  );

  async function retryStartup(): Promise<void> {
    setRetryStatus('pending');
    await onRetry();
    setRetryStatus('failed');
  }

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
            {retryStatus === 'failed' && (
              <Notice tone="warning" message={i18n.t('startup:retryFailed')} />
            )}
            <PillButton
              label={i18n.t('common:retry')}
              isLoading={retryStatus === 'pending'}
              onPress={() => void retryStartup()}
            />
          </EmptyState>
        </ScrollScreen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
