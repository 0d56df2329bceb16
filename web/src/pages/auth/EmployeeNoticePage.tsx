import { Button } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useSignOut } from '../../hooks/use-sign-out';
import { AuthLayout } from './AuthLayout';

export function EmployeeNoticePage(): JSX.Element {
  const { t } = useTranslation(['web', 'privacy']);
  const { email } = useProfile().user;
  const signOut = useSignOut();
  return (
    <AuthLayout
      title={t('employeeNotice.title')}
      message={t('employeeNotice.message', { email })}
    >
      <Button size="md" variant="default" onClick={signOut}>
        {t('privacy:signOut.title')}
      </Button>
    </AuthLayout>
  );
}
