import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas, signInSchema } from '../../../domain/api/requests';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/use-toast';
import { NEXT_KEY, PASSWORD_FIELD } from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useProfile } from '../../hooks/use-profile';
import { useRuntime } from '../../hooks/use-runtime';
import { deleteOrganisation } from '../../services/session/erasure';
import { DeletionSheet } from './DeletionSheet';

const confirmationSchema = requestSchemas.deleteOrganisation.extend({
  password: signInSchema.shape.password,
});

interface DeleteOrganisationSheetProps {
  onClose: () => void;
}

export function DeleteOrganisationSheet({
  onClose,
}: DeleteOrganisationSheetProps): JSX.Element {
  const { t } = useTranslation(['privacy', 'auth']);
  const { name } = useProfile().organisation;
  const { showToast } = useToast();
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { organisationName: '', password: '' },
  });
  const submission = useFormSubmit(form, async confirmation => {
    await deleteOrganisation(runtime, confirmation);
    showToast(t('deleteOrganisation.done'));
  });

  return (
    <DeletionSheet
      title={t('deleteOrganisation.question')}
      submission={submission}
      onClose={onClose}
    >
      <Notice
        tone="danger"
        message={t('deleteOrganisation.removed', { name })}
      />
      <FormTextField
        {...NEXT_KEY}
        control={form.control}
        name="organisationName"
        icon={Building}
        label={t('auth:create.organisationName')}
        hint={t('deleteOrganisation.nameHint', { name })}
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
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
