import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/badges/IconCircle';
import { MOTION_APPEARANCES } from '../../components/badges/motion-status';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { useToastAction } from '../../hooks/use-toast';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import { useConsentPrompt } from '../consent/use-consent-prompt';
import { useStatusText } from './use-status-text';
import { isSharing } from './work-status';

const STATE_APPEARANCES = {
  tracking: MOTION_APPEARANCES.moving,
  stationary: MOTION_APPEARANCES.stationary,
  paused: { icon: Pause, tone: 'neutral' },
  waitingForPermission: { icon: Hourglass, tone: 'neutral' },
  off: { icon: Power, tone: 'neutral' },
} as const;

export function StatusCard(): JSX.Element {
  const { t } = useTranslation(['home', 'consent']);
  const { tracking } = useRuntime();
  const snapshot = useTracking();
  const { label, explanation } = useStatusText();
  const { showPrompt } = useConsentPrompt();
  const resumption = useToastAction(tracking.endSuspension);
  const { icon, tone } = STATE_APPEARANCES[snapshot.state.kind];

  return (
    <Card tone={tone}>
      <Row aria-live="polite">
        <IconCircle
          icon={icon}
          tone={tone}
          isSolid={isSharing(snapshot)}
          isIconFilled={isSharing(snapshot)}
        />
        <TextBlock
          isHeading
          variant="title"
          title={label}
          subtitle={explanation}
        />
      </Row>
      {snapshot.suspension && (
        <PillButton
          isCompact
          icon={Play}
          label={t(`status.end.${snapshot.suspension.reason}`)}
          isLoading={resumption.isPending}
          onPress={resumption.run}
        />
      )}
      {snapshot.blocker === 'consent' && (
        <PillButton
          isCompact
          variant="secondary"
          label={t('consent:review')}
          onPress={showPrompt}
        />
      )}
    </Card>
  );
}
