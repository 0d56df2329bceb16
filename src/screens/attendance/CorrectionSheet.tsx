import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type JSX } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { useToast } from '../../hooks/use-toast';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { TimeField } from '../../components/inputs/TimeField';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { Typography } from '../../components/text/Typography';
import { useCorrectionForm } from '../../hooks/use-correction-form';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';

const TIME_FIELDS = [
  { name: 'clockIn', defaultName: 'workStart' },
  { name: 'clockOut', defaultName: 'workEnd' },
] as const;

interface CorrectionSheetProps {
  day: DailyAttendance;
  onClose: () => void;
}

export function CorrectionSheet({
  day,
  onClose,
}: CorrectionSheetProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDate, distanceUnit } = useFormatters();
  const { showToast } = useToast();
  const hours = getTeamHours(useProfile().settings, day.teamId);
  const { form, isAdmin, saveCorrection } = useCorrectionForm(day);
  const { isDirty } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    async request => {
      await saveCorrection(request);
      showToast(t(isAdmin ? 'correction.saved' : 'correction.sent'));
      onClose();
    },
  );

  return (
    <ModalSheet
      isVisible
      icon={Pencil}
      title={t(isAdmin ? 'day.edit' : 'day.requestCorrection')}
      subtitle={formatDate(day.date, 'long')}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          <InlineError error={formError} />
          <PillButton
            label={t(isAdmin ? 'correction.save' : 'correction.send')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Typography color="textSecondary">{t('correction.intro')}</Typography>
      <ButtonRow>
        {TIME_FIELDS.map(({ name, defaultName }) => (
          <Controller
            key={name}
            name={name}
            control={form.control}
            render={({ field, fieldState }) => (
              <TimeField
                label={t(name)}
                value={field.value || hours[defaultName]}
                placeholder={field.value ? undefined : t('correction.notSet')}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ButtonRow>
      <FormTextField
        control={form.control}
        name="distanceKm"
        label={t('correction.distanceField', { unit: distanceUnit })}
        inputMode="decimal"
      />
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('correction.reason')}
        hint={t('correction.reasonPlaceholder')}
      />
      <DiscardChangesSheet
        isVisible={isDiscarding}
        onDiscard={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </ModalSheet>
  );
}
