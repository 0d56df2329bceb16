import Coffee from 'lucide-react-native/icons/coffee';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../domain/time/durations';
import { useToastAction } from '../../hooks/use-toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import { BREAK_DURATIONS_MIN } from '../../services/tracking/tracking-contract';

interface BreakSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function BreakSheet({
  isVisible,
  onClose,
}: BreakSheetProps): JSX.Element {
  const { t } = useTranslation('home');
  const { tracking } = useRuntime();
  const { formatTime } = useFormatters();
  const shiftEnd = useTracking().currentShift?.end ?? Infinity;
  const now = useNow();
  const { run: startBreak } = useToastAction(tracking.startBreak);

  return (
    <ModalSheet
      isVisible={isVisible}
      icon={Coffee}
      title={t('actions.break')}
      subtitle={t('break.message')}
      onClose={onClose}
    >
      <ListGroup isPlain>
        {BREAK_DURATIONS_MIN.map(minutes => (
          <ListRow
            key={minutes}
            title={t('break.duration', { minutes })}
            value={t('break.until', {
              time: formatTime(Math.min(now + minutes * MINUTE_MS, shiftEnd)),
            })}
            onPress={() => {
              onClose();
              startBreak(minutes);
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
