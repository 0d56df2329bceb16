import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../domain/api/requests';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/use-toast';
import { PASSWORD_FIELD } from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { Typography } from '../../components/text/Typography';
import { useRuntime } from '../../hooks/use-runtime';
import { deleteAccount } from '../../services/session/erasure';
import { DeletionSheet } from './DeletionSheet';

const confirmationSchema = signInSchema.pick({ password: true });

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({
  onClose,
}: DeleteAccountSheetProps): JSX.Element {
  const { t } = useTranslation(['privacy', 'auth']);
  const { showToast } = useToast();
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmit(form, async ({ password }) => {
    await deleteAccount(runtime, password);
    showToast(t('deleteAccount.done'));
  });

  return (
    <DeletionSheet
      title={t('deleteAccount.question')}
      submission={submission}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t('deleteAccount.kept')}</Typography>
      <Notice tone="danger" message={t('deleteAccount.removed')} />
      <FormTextField
        {...PASSWORD_FIELD}
        control={form.control}
        name="password"
        label={t('auth:password')}
        enterKeyHint="done"
      />
    </DeletionSheet>
  );
}
