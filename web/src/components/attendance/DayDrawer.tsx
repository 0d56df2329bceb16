import { Drawer, Group, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { getEmployeePath } from '../../app/paths';
import { PersonCell } from '../people/PersonCell';
import { DayDetail } from './DayDetail';
import classes from './DayDrawer.module.css';
import { useOpenDay } from './use-open-day';

/** False while the drawer has opened a dialog, which Escape closes first. */
function isOnlyDialog(): boolean {
  return document.querySelectorAll('[role=dialog]').length === 1;
}

/** Shows the day of `useOpenDay` over the page. */
export function DayDrawer(): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openDay, setOpenDay] = useOpenDay();
  const member = useGetMembersQuery().currentData?.find(
    ({ id }) => id === openDay?.userId,
  );
  // The focus can be outside the drawer. Capturing runs this before a dialog closes itself.
  useWindowEvent(
    'keydown',
    ({ key }) => {
      if (key === 'Escape' && member !== undefined && isOnlyDialog()) {
        setOpenDay(null);
      }
    },
    { capture: true },
  );

  return (
    <Drawer.Root
      opened={member !== undefined}
      position="right"
      size={440}
      padding="lg"
      offset={12}
      radius="xl"
      closeOnEscape={false}
      transitionProps={{ exitDuration: 0 }}
      classNames={{ content: classes.content, title: classes.title }}
      onClose={() => setOpenDay(null)}
    >
      <Drawer.Overlay backgroundOpacity={0.3} />
      <Drawer.Content>
        {openDay && member && (
          <>
            <Group justify="space-between" wrap="nowrap" p="lg" pb="sm">
              <Drawer.Title>{formatDate(openDay.date, 'long')}</Drawer.Title>
              <Drawer.CloseButton aria-label={t('close')} />
            </Group>
            <Drawer.Body>
              <Stack>
                <PersonCell
                  name={member.name}
                  detail={member.teamName}
                  path={getEmployeePath(member.id, 'attendance', {
                    date: openDay.date,
                  })}
                />
                <DayDetail member={member} date={openDay.date} />
              </Stack>
            </Drawer.Body>
          </>
        )}
      </Drawer.Content>
    </Drawer.Root>
  );
}
