import { Button, Group, Text } from '@mantine/core';
import { Eye, ShieldUser, UserX } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { hasBeenEmployee } from '../../../../domain/admin/members';
import { getFirstName } from '../../../../domain/first-name';
import type { User } from '../../../../domain/schemas/user';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { getEmployeePath, PATHS } from '../../app/paths';
import { EmployeeAttendance } from '../../components/attendance/EmployeeAttendance';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Page } from '../../components/layout/Page';
import { TabLinks } from '../../components/layout/TabLinks';
import { EmployeeRoute } from '../../components/playback/EmployeeRoute';
import { MemberPage } from './MemberPage';

function MemberRecords({ member }: { member: User }): JSX.Element {
  const { t } = useTranslation('people');
  const { view } = useParams();
  if (!hasBeenEmployee(member)) {
    return (
      <EmptyState
        icon={ShieldUser}
        title={t('detail.adminTitle')}
        message={t('detail.adminMessage')}
      />
    );
  }
  return (
    <>
      <TabLinks
        label={t('detail.view')}
        links={[
          {
            path: getEmployeePath(member.id, 'attendance'),
            label: t('detail.attendance'),
          },
          {
            path: getEmployeePath(member.id, 'route'),
            label: t('detail.route'),
          },
        ]}
      >
        <Group gap={6} ml="auto" pb={10} c="dimmed" wrap="nowrap">
          <Eye size={14} />
          <Text size="xs">
            {t('detail.routeNotice', { name: getFirstName(member.name) })}
          </Text>
        </Group>
      </TabLinks>
      {view === 'route' ? (
        <EmployeeRoute member={member} />
      ) : (
        <EmployeeAttendance member={member} />
      )}
    </>
  );
}

export function EmployeePage(): JSX.Element {
  const { t } = useTranslation(['people', 'errors']);
  const { userId } = useParams();
  const query = useGetMembersQuery();
  const member = query.currentData?.find(({ id }) => id === userId);

  if (member === undefined) {
    return (
      <Page title={t('detail.title')}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('detail.notFound')}
              message={t('errors:memberNotFound')}
            >
              <Button component={Link} to={PATHS.people} variant="default">
                {t('title')}
              </Button>
            </EmptyState>
          )}
        </QueryState>
      </Page>
    );
  }
  return (
    <MemberPage key={member.id} member={member}>
      <MemberRecords member={member} />
    </MemberPage>
  );
}
