import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast, useToastAction } from '../../hooks/use-toast';
import { Row } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import { BreakSheet } from './BreakSheet';
import { HomeLink } from './HomeLink';
import { isAtWork, isClockedInByHand } from './work-status';

/** The actions that apply right now. */
export function WorkActions(): JSX.Element | null {
  const { t } = useTranslation('home');
  const { tracking, device } = useRuntime();
  const snapshot = useTracking();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'break' | 'dayOff' | null>(null);
  const clockIn = useToastAction(() =>
    tracking.clockIn().then(() => showToast(t('actions.clockedIn'))),
  );
  const clockOut = useToastAction(() =>
    tracking.clockOut().then(() => showToast(t('actions.clockedOut'))),
  );

  const { currentShift, nextShift, workDate, suspension, isToggleOn } =
    snapshot;
  const hasShiftLeftToday =
    currentShift !== null || nextShift?.workDate === workDate;
  const canClockIn =
    currentShift !== null && suspension === null && !isAtWork(snapshot);
  const canTakeBreak = suspension === null && isAtWork(snapshot);
  const canTakeDayOff = suspension === null && isToggleOn && hasShiftLeftToday;
  const canClockOut = isClockedInByHand(snapshot);

  if (!canClockIn && !canClockOut && !canTakeBreak && !canTakeDayOff) {
    return null;
  }
  return (
    <Row isWrapping gap="sm">
      {canClockIn && (
        <HomeLink
          icon={LogIn}
          label={t('actions.clockIn')}
          onPress={clockIn.run}
        />
      )}
      {canClockOut && (
        <HomeLink
          icon={LogOut}
          label={t('actions.clockOut')}
          onPress={clockOut.run}
        />
      )}
      {canTakeBreak && (
        <HomeLink
          icon={Coffee}
          label={t('actions.break')}
          onPress={() => setOpenSheet('break')}
        />
      )}
      {canTakeDayOff && (
        <HomeLink
          icon={CalendarOff}
          label={t('actions.dayOff')}
          onPress={() => setOpenSheet('dayOff')}
        />
      )}
      <BreakSheet
        isVisible={openSheet === 'break'}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'dayOff'}
        icon={CalendarOff}
        title={t('actions.dayOff')}
        message={t(`dayOff.${device.operatingSystem}`)}
        confirmLabel={t('dayOff.confirm')}
        onConfirm={tracking.startDayOff}
        onClose={() => setOpenSheet(null)}
      />
    </Row>
  );
}
