import { Button } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useToastAction } from '../../../../src/hooks/use-toast';
import { usePanel } from '../../hooks/use-panel';
import { AuthLayout } from './AuthLayout';

export function EmployeeNoticePage(): JSX.Element {
  const { t } = useTranslation(['web', 'privacy']);
  const { email } = useProfile().user;
  const signOut = useToastAction(usePanel().session.signOut);
  return (
    <AuthLayout
      title={t('employeeNotice.title')}
      message={t('employeeNotice.message', { email })}
    >
      <Button size="md" variant="default" onClick={() => signOut.run()}>
        {t('privacy:signOut.title')}
      </Button>
    </AuthLayout>
  );
}
