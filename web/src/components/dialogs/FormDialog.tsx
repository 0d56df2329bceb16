import { Button, Group } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmit } from '../../../../src/hooks/use-form-submit';
import { ErrorNotice } from '../feedback/Notice';
import { Form } from '../forms/Form';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

interface FormDialogProps extends DialogProps {
  submitLabel: string;
  submission: FormSubmit;
  /** Closing asks first while this is true. */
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Dialog
        {...dialogProps}
        closeOnEscape={!isConfirmingDiscard}
        onClose={requestClose}
      >
        <Form onSubmit={submission.submit}>
          {children}
          <ErrorNotice error={submission.formError} />
          <Group justify="end" gap="xs" mt="xs">
            <Button variant="default" onClick={requestClose}>
              {t('cancel')}
            </Button>
            <Button type="submit" loading={submission.isSubmitting}>
              {submitLabel}
            </Button>
          </Group>
        </Form>
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={onClose}
          onKeepEditing={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
