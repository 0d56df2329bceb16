import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { PillButton } from '../../components/buttons/PillButton';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useProfile } from '../../hooks/use-profile';
import { useDayAcceptance } from '../../hooks/use-review-actions';
import { CorrectionSheet } from './CorrectionSheet';

interface DayActionsProps {
  day: DailyAttendance;
  hasPendingRequest: boolean;
}

export function DayActions({
  day,
  hasPendingRequest,
}: DayActionsProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const isAdmin = useProfile().user.role === 'admin';
  const [isEditing, setIsEditing] = useState(false);
  const { userId, date } = day;
  const canCorrect = !day.isApproved && (isAdmin || !hasPendingRequest);
  const review = useDayAcceptance(userId, date);

  function openRoute(): void {
    if (isAdmin) {
      navigation.dispatch(
        StackActions.push('EmployeeDetail', { userId, date }),
      );
    } else {
      navigation.dispatch(
        StackActions.popTo('EmployeeTabs', {
          screen: 'History',
          params: { date },
        }),
      );
    }
  }

  return (
    <Column>
      {isAdmin && day.needsReview && (
        <PillButton
          icon={Check}
          label={t('day.markReviewed')}
          isLoading={review.isPending}
          onPress={review.run}
        />
      )}
      {day.isApproved && <Notice icon={Lock} message={t('day.locked')} />}
      <ListGroup>
        <ListRow icon={Route} title={t('day.viewRoute')} onPress={openRoute} />
        {canCorrect && (
          <ListRow
            icon={Pencil}
            title={t(isAdmin ? 'day.edit' : 'day.requestCorrection')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </ListGroup>
      {isEditing && (
        <CorrectionSheet day={day} onClose={() => setIsEditing(false)} />
      )}
    </Column>
  );
}
