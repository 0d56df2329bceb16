import { Badge, Group, Text } from '@mantine/core';
import {
  BadgeCheck,
  Bell,
  CalendarDays,
  ChartColumn,
  ListChecks,
  MapIcon,
  Radar,
  Settings,
  ShieldCheck,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useUnreadAlertCount } from '../../../../src/hooks/use-alerts';
import { useProfile } from '../../../../src/hooks/use-profile';
import { PATHS } from '../../app/paths';
import { AccountMenu } from './AccountMenu';
import { Logo } from './Logo';
import classes from './Sidebar.module.css';

interface SidebarLinkProps {
  icon: LucideIcon;
  label: string;
  path: string;
  /** Other pages of the same section. */
  siblingPaths?: string[];
  count?: number;
}

const MAX_BADGE_COUNT = 99;

function SidebarLink({
  icon: Icon,
  label,
  path,
  siblingPaths = [],
  count = 0,
}: SidebarLinkProps): JSX.Element {
  const { pathname } = useLocation();
  const isCurrent = [path, ...siblingPaths].some(prefix =>
    pathname.startsWith(prefix),
  );
  return (
    <Link
      to={path}
      className={classes.link}
      aria-current={isCurrent ? 'page' : undefined}
    >
      <Icon size={18} />
      {label}
      {count > 0 && (
        <Badge variant="filled" ml="auto" h={20} px={7}>
          {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
        </Badge>
      )}
    </Link>
  );
}

export function Sidebar(): JSX.Element {
  const { t } = useTranslation([
    'web',
    'auth',
    'liveMap',
    'people',
    'geofences',
    'alerts',
    'reports',
    'settings',
  ]);
  const { organisation } = useProfile();
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <>
      <Group gap="sm" px="xs" wrap="nowrap">
        <Logo size={36} />
        <div className={classes.brand}>
          <Text fw={700} size="md" lh={1.3}>
            {t('auth:productName')}
          </Text>
          <Text size="xs" c="dimmed" truncate title={organisation.name}>
            {organisation.name}
          </Text>
        </div>
      </Group>
      <nav aria-label={t('navigation.label')} className={classes.navigation}>
        <SidebarLink
          icon={MapIcon}
          label={t('liveMap:mapLabel')}
          path={PATHS.liveMap}
        />
        <SidebarLink
          icon={Users}
          label={t('people:title')}
          path={PATHS.people}
          siblingPaths={[PATHS.teams, PATHS.invites]}
        />
        <SidebarLink
          icon={Radar}
          label={t('geofences:title')}
          path={PATHS.geofences}
        />
        <SidebarLink
          icon={Bell}
          label={t('alerts:title')}
          path={PATHS.alerts}
          count={unreadAlertCount}
        />
        <div className={classes.group}>{t('navigation.payroll')}</div>
        <SidebarLink
          icon={ChartColumn}
          label={t('reports:title')}
          path={PATHS.reports}
        />
        <SidebarLink
          icon={CalendarDays}
          label={t('navigation.attendance')}
          path={PATHS.attendance}
        />
        <SidebarLink
          icon={ListChecks}
          label={t('navigation.review')}
          path={PATHS.review}
        />
        <SidebarLink
          icon={BadgeCheck}
          label={t('navigation.approvals')}
          path={PATHS.approvals}
        />
        <div className={classes.group}>{t('settings:organisation')}</div>
        <SidebarLink
          icon={ShieldCheck}
          label={t('navigation.consent')}
          path={PATHS.consent}
        />
        <SidebarLink
          icon={Settings}
          label={t('settings:title')}
          path={PATHS.settings}
          siblingPaths={[PATHS.holidays]}
        />
      </nav>
      <AccountMenu />
    </>
  );
}
