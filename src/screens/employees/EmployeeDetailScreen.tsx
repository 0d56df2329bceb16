import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import Route from 'lucide-react-native/icons/route';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasBeenEmployee } from '../../../domain/admin/members';
import { getFirstName } from '../../../domain/first-name';
import type { User } from '../../../domain/schemas/user';
import { AttendanceMonth } from '../../components/attendance/AttendanceMonth';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { StackHeader } from '../../components/layout/StackHeader';
import { RouteHistory } from '../../components/playback/RouteHistory';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import type { StackScreenProps } from '../../navigation/route-params';
import { useGetMembersQuery } from '../../redux/endpoints/people-endpoints';
import { SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { MemberHeader } from './MemberHeader';
import { MemberNotFound } from './MemberNotFound';

/** On a shorter screen, the route needs the room of the badges. */
const MIN_HEIGHT_FOR_ROUTE_BADGES = 700;

export function EmployeeDetailScreen({
  route: { params },
}: StackScreenProps<'EmployeeDetail'>): JSX.Element {
  const { t } = useTranslation('people');
  const query = useGetMembersQuery();
  const member = query.currentData?.find(({ id }) => id === params.userId);

  return (
    <Screen>
      {member === undefined ? (
        <>
          <StackHeader title={t('detail.title')} />
          <QueryState query={query} hasGutters>
            {() => <MemberNotFound />}
          </QueryState>
        </>
      ) : (
        <MemberDetail member={member} date={params.date} time={params.time} />
      )}
    </Screen>
  );
}

interface MemberDetailProps {
  member: User;
  date: string | undefined;
  time: number | undefined;
}

function MemberDetail({ member, date, time }: MemberDetailProps): JSX.Element {
  const { t } = useTranslation('people');
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  // The server records each opening of a route, so one opens only when the admin asks for it.
  const [segment, setSegment] = useState<'route' | 'attendance'>(
    date === undefined ? 'attendance' : 'route',
  );

  const hasBadges =
    segment !== 'route' || height / fontScale >= MIN_HEIGHT_FOR_ROUTE_BADGES;
  const header = <MemberHeader member={member} hasBadges={hasBadges} />;

  if (member.role === 'admin' && !hasBeenEmployee(member)) {
    return (
      <>
        {header}
        <ScreenEmptyState
          icon={ShieldUser}
          title={t('detail.adminTitle')}
          message={t('detail.adminMessage')}
        />
      </>
    );
  }
  return (
    <>
      {header}
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          label={t('detail.view')}
          options={[
            { value: 'route', label: t('detail.route'), icon: Route },
            {
              value: 'attendance',
              label: t('detail.attendance'),
              icon: CalendarCheck,
            },
          ]}
          value={segment}
          onChange={setSegment}
        />
        <Row gap="xs" style={styles.notice}>
          <Eye size={14} color={colors.textSecondary} />
          <Typography
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('detail.routeNotice', { name: getFirstName(member.name) })}
          </Typography>
        </Row>
      </Column>
      {segment === 'route' ? (
        <RouteHistory user={member} initialDate={date} initialTime={time} />
      ) : (
        <AttendanceMonth user={member} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  notice: { justifyContent: 'center' },
});
