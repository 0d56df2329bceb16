import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import type { JSX } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../domain/api/requests';
import {
  DEFAULT_SETTINGS,
  workHoursSchema,
  type WorkHours,
} from '../../../domain/schemas/settings';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { InlineError } from '../../components/feedback/InlineError';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useUnsavedChangesGuard } from '../../components/forms/use-unsaved-changes-guard';
import { WorkHoursEditor } from '../../components/inputs/WorkHoursEditor';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Typography } from '../../components/text/Typography';
import { useRuntime } from '../../hooks/use-runtime';
import { useCreateOrganisationMutation } from '../../redux/endpoints/account-endpoints';
import { EMPTY_ACCOUNT, NewAccountFields } from './NewAccountFields';
import { TimeZoneField } from './TimeZoneField';

const DEFAULT_HOURS = workHoursSchema.parse(DEFAULT_SETTINGS);

export function CreateOrganisationScreen(): JSX.Element {
  const { t } = useTranslation('auth');
  const { device } = useRuntime();
  const [createOrganisation] = useCreateOrganisationMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.createOrganisation),
    defaultValues: {
      ...EMPTY_ACCOUNT,
      ...DEFAULT_HOURS,
      organisationName: '',
      timeZone: device.localeReader.getTimeZone(),
    },
  });
  const { control, formState } = form;
  const { submit, isSubmitting, formError } = useFormSubmit(form, request =>
    createOrganisation(request).unwrap(),
  );
  const [workDays, workStart, workEnd] = useWatch({
    control,
    name: ['workDays', 'workStart', 'workEnd'],
  });
  const discardSheet = useUnsavedChangesGuard(formState.isDirty);

  function setHours(hours: WorkHours): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('workDays', hours.workDays, options);
    form.setValue('workStart', hours.workStart, options);
    form.setValue('workEnd', hours.workEnd, options);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('create.title')} />}
      footer={
        <>
          <InlineError error={formError} />
          <PillButton
            label={t('create.title')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <NewAccountFields
          onComplete={() => form.setFocus('organisationName')}
        />
        <Section title={t('create.organisation')}>
          <FormTextField
            control={control}
            name="organisationName"
            label={t('create.organisationName')}
            icon={Building}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <TimeZoneField />
        </Section>
      </FormProvider>
      <Section title={t('create.hours')}>
        <Card>
          <WorkHoursEditor
            value={{ workDays, workStart, workEnd }}
            error={formState.errors.workDays?.message}
            onChange={setHours}
          />
          <Typography variant="secondary" color="textSecondary">
            {t('create.hoursHint')}
          </Typography>
        </Card>
      </Section>
      {discardSheet}
    </ScrollScreen>
  );
}
