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
import { HomeButton } from './HomeButton';
import { isAtWork, isClockedInByHand } from './work-status';

type SheetName = 'clockOut' | 'break' | 'dayOff';

/** The actions that apply right now. */
export function WorkActions(): JSX.Element | null {
  const { t } = useTranslation('home');
  const { tracking, device } = useRuntime();
  const snapshot = useTracking();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const clockIn = useToastAction(() =>
    tracking.clockIn().then(() => showToast(t('actions.clockedIn'))),
  );

  async function clockOut(): Promise<void> {
    await tracking.clockOut();
    showToast(t('actions.clockedOut'));
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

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
        <HomeButton
          icon={LogIn}
          label={t('actions.clockIn')}
          onPress={clockIn.run}
        />
      )}
      {canClockOut && (
        <HomeButton
          icon={LogOut}
          label={t('actions.clockOut')}
          onPress={() => setOpenSheet('clockOut')}
        />
      )}
      {canTakeBreak && (
        <HomeButton
          icon={Coffee}
          label={t('actions.break')}
          onPress={() => setOpenSheet('break')}
        />
      )}
      {canTakeDayOff && (
        <HomeButton
          icon={CalendarOff}
          label={t('actions.dayOff')}
          onPress={() => setOpenSheet('dayOff')}
        />
      )}
      {/* "Clock out" takes the place of "Clock in", so a double press would reach it. */}
      <ConfirmSheet
        isVisible={openSheet === 'clockOut'}
        icon={LogOut}
        title={t('clockOut.question')}
        message={t('clockOut.message')}
        confirmLabel={t('actions.clockOut')}
        onConfirm={clockOut}
        onClose={closeSheet}
      />
      <BreakSheet isVisible={openSheet === 'break'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={openSheet === 'dayOff'}
        icon={CalendarOff}
        title={t('actions.dayOff')}
        message={t(`dayOff.${device.operatingSystem}`)}
        confirmLabel={t('dayOff.confirm')}
        onConfirm={tracking.startDayOff}
        onClose={closeSheet}
      />
    </Row>
  );
}
