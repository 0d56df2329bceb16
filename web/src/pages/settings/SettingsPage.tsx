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
  const editor = useSettingsForm();
  const { form, submission, unconfirmedSettings } = editor;
  const { isDirty, errors } = form.formState;
  const warnings = isDirty ? editor.warnings : [];
  const hasWarning = (kind: 'deletion' | 'reconsent') =>
    warnings.some(warning => warning.kind === kind);

  return (
    <>
      <Form gap="xl" maw={1040} pt="xs" onSubmit={submission.submit}>
        <TrackingSection form={form} warnings={warnings} />
        <WorkHoursSection form={form} warnings={warnings} />
        <RetentionSection form={form} warnings={warnings} />
        <MileageSection form={form} />
        {isDirty && (
          <div className={classes.saveBar}>
            {/* The work days have no input that could take the focus and scroll into view. */}
            <ErrorNotice
              error={submission.formError ?? errors.workDays?.message}
            />
            <Group gap="xs">
              <Text fw={500} flex={1} pl="xs">
                {t('web:settings.unsaved')}
              </Text>
              <Button variant="default" onClick={editor.undoChanges}>
                {t('undo')}
              </Button>
              <Button type="submit" loading={submission.isSubmitting}>
                {t('common:save')}
              </Button>
            </Group>
          </div>
        )}
      </Form>
      {unconfirmedSettings !== null && (
        <ConfirmDialog
          isDestructive={hasWarning('deletion')}
          title={t('effects.confirmTitle')}
          message={t(
            hasWarning('reconsent')
              ? 'effects.confirmReconsentMessage'
              : 'effects.confirmMessage',
          )}
          actionLabel={t('common:save')}
          onConfirm={() => editor.saveSettings(unconfirmedSettings)}
          onClose={editor.closeConfirmation}
        >
          <WarningNotices warnings={warnings} />
        </ConfirmDialog>
      )}
      <UnsavedChangesGuard isDirty={isDirty} />
    </>
  );
}
