import { Button, Group, Text } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsForm } from '../../../../src/hooks/use-settings-form';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ErrorNotice } from '../../components/feedback/Notice';
import { Form } from '../../components/forms/Form';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { MileageSection } from './MileageSection';
import classes from './Settings.module.css';
import {
  RetentionSection,
  TrackingSection,
  WarningNotices,
  WorkHoursSection,
} from './TermsSections';

export function SettingsPage(): JSX.Element {
  const { t } = useTranslation(['settings', 'web', 'common']);
  const { form, warnings, submission, error, confirmation, undoChanges } =
    useSettingsForm();
  const { isDirty } = form.formState;

  return (
    <>
      <Form gap="xl" maw={1040} pt="xs" onSubmit={submission.submit}>
        <TrackingSection form={form} warnings={warnings} />
        <WorkHoursSection form={form} warnings={warnings} />
        <RetentionSection form={form} warnings={warnings} />
        <MileageSection form={form} />
        {isDirty && (
          <div className={classes.saveBar}>
            <ErrorNotice error={error} />
            <Group gap="xs">
              <Text fw={500} flex={1} pl="xs">
                {t('web:settings.unsaved')}
              </Text>
              <Button variant="default" onClick={undoChanges}>
                {t('undo')}
              </Button>
              <Button type="submit" loading={submission.isSubmitting}>
                {t('common:save')}
              </Button>
            </Group>
          </div>
        )}
      </Form>
      {confirmation !== null && (
        <ConfirmDialog
          {...confirmation}
          title={t('effects.confirmTitle')}
          actionLabel={t('common:save')}
        >
          <WarningNotices warnings={warnings} />
        </ConfirmDialog>
      )}
      <UnsavedChangesGuard isDirty={isDirty} />
    </>
  );
}
