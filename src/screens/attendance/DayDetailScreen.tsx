import { skipToken } from '@reduxjs/toolkit/query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/schemas/user';
import { CorrectionCard } from '../../components/attendance/CorrectionCard';
import { DayFlags } from '../../components/attendance/DayFlags';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { useDayDetail } from '../../hooks/use-day-detail';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import type { StackScreenProps } from '../../navigation/route-params';
import { useGetMembersQuery } from '../../redux/endpoints/people-endpoints';
import { MemberNotFound } from '../employees/MemberNotFound';
import { DayActions } from './DayActions';
import { DayFiguresCard } from './DayFiguresCard';

const SKELETON_HEIGHTS = [240, 52, 52];

/** One day's figures, flags and corrections. The employee and an admin see the same. */
export function DayDetailScreen({
  route: {
    params: { userId, date },
  },
}: StackScreenProps<'DayDetail'>): JSX.Element {
  const { formatDate } = useFormatters();
  const { user: viewer } = useProfile();
  const isOwnDay = userId === viewer.id;
  const membersQuery = useGetMembersQuery(isOwnDay ? skipToken : undefined);
  const member = membersQuery.currentData?.find(({ id }) => id === userId);

  return (
    <ScrollScreen
      header={
        <StackHeader title={formatDate(date, 'long')} subtitle={member?.name} />
      }
    >
      {isOwnDay ? (
        <DayDetail user={viewer} date={date} />
      ) : (
        <QueryState query={membersQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {() =>
            member ? (
              <DayDetail user={member} date={date} />
            ) : (
              <MemberNotFound />
            )
          }
        </QueryState>
      )}
    </ScrollScreen>
  );
}

interface DayDetailProps {
  user: User;
  date: string;
}

function DayDetail({ user, date }: DayDetailProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const query = useDayDetail(user, date);

  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {({ day, corrections }) =>
        day === undefined ? (
          <EmptyState
            icon={CalendarOff}
            tone="neutral"
            title={t('day.restDay')}
            message={t('day.restDayMessage')}
          />
        ) : (
          <>
            <DayFiguresCard day={day} />
            {day.flags.length > 0 && (
              <Section
                title={t(
                  day.needsReview ? 'flags.title' : 'flags.reviewedTitle',
                )}
              >
                <DayFlags flags={day.flags} isReviewed={!day.needsReview} />
              </Section>
            )}
            <DayActions
              day={day}
              hasPendingRequest={corrections.some(
                ({ status }) => status === 'pending',
              )}
            />
            {corrections.length > 0 && (
              <Section title={t('day.changes')}>
                {corrections.map(correction => (
                  <CorrectionCard key={correction.id} correction={correction} />
                ))}
              </Section>
            )}
          </>
        )
      }
    </QueryState>
  );
}
