import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InlineError } from '../../components/feedback/InlineError';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useRuntime } from '../../hooks/use-runtime';
import { useStoreSelector } from '../../redux/store-hooks';

/** The tracking engine outlives a render error, but the tab bar and its toggle do not. */
function StopSharingBanner(): JSX.Element {
  const { t } = useTranslation('common');
  const { tracking } = useRuntime();
  const [error, setError] = useState<unknown>(null);
  const stop = useAsyncAction(() => tracking.setToggle(false), setError);
  return (
    <Banner
      icon={MapPin}
      tone="accent"
      title={t('crash.sharingTitle')}
      message={t('crash.sharingMessage')}
    >
      <InlineError error={error} />
      <PillButton
        isCompact
        variant="inverse"
        icon={Power}
        label={t('crash.stopSharing')}
        isLoading={stop.isPending}
        onPress={stop.run}
      />
    </Banner>
  );
}

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): JSX.Element {
  const { t } = useTranslation('common');
  const isToggleOn = useStoreSelector(
    state => state.services.tracking?.isToggleOn ?? false,
  );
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
      {isToggleOn && <StopSharingBanner />}
    </ScrollScreen>
  );
}
