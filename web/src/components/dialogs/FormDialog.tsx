import { Button, Group } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmit } from '../../../../src/hooks/use-form-submit';
import { useUnsavedChangesBlocker } from '../../hooks/use-unsaved-changes-blocker';
import { ErrorNotice } from '../feedback/Notice';
import { Form } from '../forms/Form';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

interface FormDialogProps extends DialogProps {
  submitLabel: string;
  submission: FormSubmit;
  /** Closing, and leaving the page, ask first while this is true. */
  isDirty: boolean;
}

export function FormDialog({
  submitLabel,
  submission,
  isDirty,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): JSX.Element {
  const { t } = useTranslation();
  const blocker = useUnsavedChangesBlocker(isDirty);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isConfirmingDiscard = isCloseRequested || blocker.state === 'blocked';
  const requestClose = isDirty ? () => setIsCloseRequested(true) : onClose;

  function discardChanges(): void {
    blocker.proceed?.();
    onClose();
  }

  function keepEditing(): void {
    blocker.reset?.();
    setIsCloseRequested(false);
  }

  return (
    <>
      <Dialog
        {...dialogProps}
        isPending={submission.isSubmitting}
        closeOnEscape={!isConfirmingDiscard}
        onClose={requestClose}
      >
        <Form onSubmit={submission.submit}>
          {children}
          <ErrorNotice error={submission.formError} />
          <Group justify="end" gap="xs" mt="xs">
            <Button
              variant="default"
              disabled={submission.isSubmitting}
              onClick={requestClose}
            >
              {t('cancel')}
            </Button>
            <Button type="submit" loading={submission.isSubmitting}>
              {submitLabel}
            </Button>
          </Group>
        </Form>
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={discardChanges} onKeepEditing={keepEditing} />
      )}
    </>
  );
}
