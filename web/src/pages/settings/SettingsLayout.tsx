import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { PATHS } from '../../app/paths';
import { Page } from '../../components/layout/Page';
import { TabLinks } from '../../components/layout/TabLinks';

export function SettingsLayout(): JSX.Element {
  const { t } = useTranslation(['settings', 'web']);
  return (
    <Page title={t('title')}>
      <TabLinks
        label={t('title')}
        links={[
          { path: PATHS.settings, label: t('web:settings.general') },
          { path: PATHS.holidays, label: t('holidays.title') },
        ]}
      />
      <Outlet />
    </Page>
  );
}
