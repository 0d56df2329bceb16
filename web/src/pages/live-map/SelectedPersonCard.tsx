import { Button, CloseButton, Group } from '@mantine/core';
import { CalendarCheck, Route } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { LivePerson } from '../../../../domain/live/live-person';
import { getEmployeePath } from '../../app/paths';
import classes from './LiveMap.module.css';
import { PersonSummary } from './PersonSummary';

interface SelectedPersonCardProps {
  person: LivePerson;
  now: number;
  onClose: () => void;
}

export function SelectedPersonCard({
  person,
  now,
  onClose,
}: SelectedPersonCardProps): JSX.Element {
  const { t } = useTranslation(['web', 'people', 'common']);
  const { id, name } = person.user;
  return (
    <section aria-label={name} className={classes.card}>
      <Group gap="sm" wrap="nowrap">
        <PersonSummary person={person} now={now} />
        <CloseButton
          radius="xl"
          aria-label={t('common:close')}
          onClick={onClose}
        />
      </Group>
      <Group grow gap="xs" mt="md">
        <Button
          component={Link}
          to={getEmployeePath(id, 'route')}
          leftSection={<Route size={16} />}
        >
          {t('liveMap.todaysRoute')}
        </Button>
        <Button
          component={Link}
          to={getEmployeePath(id)}
          variant="default"
          leftSection={<CalendarCheck size={16} />}
        >
          {t('people:detail.attendance')}
        </Button>
      </Group>
    </section>
  );
}
