import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';
import { ScrollScreen } from '../layout/ScrollScreen';
import { EmptyState } from './EmptyState';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): JSX.Element {
  const { t } = useTranslation('common');
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <PillButton label={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollScreen>
  );
}
