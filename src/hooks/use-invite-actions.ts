import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../domain/api/requests';
import { formatInviteCode, type Invite } from '../../domain/schemas/invite';
import {
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../redux/endpoints/people-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useFormatters } from './use-formatters';
import { useLanguage } from './use-language';
import { useProfile } from './use-profile';
import { useToast } from './use-toast';

const inviteFormSchema = requestSchemas.createInvite.omit({ language: true });

/** `sentInvite` is undefined until the form has been submitted successfully. */
export function useInviteForm() {
  const language = useLanguage();
  const [createInvite, { data: sentInvite }] = useCreateInviteMutation();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', teamId: null },
  });
  const submission = useFormSubmit(form, values =>
    createInvite({ ...values, language }).unwrap(),
  );
  return { form, submission, sentInvite };
}

/** Both functions reject with a `Failure`. */
export function useInviteActions(code: string) {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const { showToast } = useToast();
  const [sendAgain] = useResendInviteMutation();
  const [sendRevocation] = useRevokeInviteMutation();

  return {
    resendInvite: () => sendAgain({ code, language }).unwrap(),
    revokeInvite: async () => {
      await sendRevocation({ code }).unwrap();
      showToast(t('invite.revoked'));
    },
  };
}

/** The message with which an admin passes the code on. */
export function useInviteShareText({ code, expiresAt }: Invite): string {
  const { t } = useTranslation('people');
  const { organisation } = useProfile();
  const { formatDateOf } = useFormatters();
  return t('invite.shareText', {
    organisation: organisation.name,
    code: formatInviteCode(code),
    date: formatDateOf(expiresAt, 'withYear'),
  });
}
