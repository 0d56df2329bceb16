import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  settingsFormSchema,
  toSettingsFormValues,
  type SettingsFormValues,
} from '../../domain/admin/form-schemas';
import type { EditableSettings } from '../../domain/schemas/settings';
import { useUpdateSettingsMutation } from '../redux/endpoints/settings-endpoints';
import { useFormSubmit, type FormSubmit } from './use-form-submit';
import { useProfile } from './use-profile';
import {
  useSettingsWarnings,
  type SettingsWarning,
} from './use-settings-warnings';
import { useToast } from './use-toast';

export type SettingsForm = UseFormReturn<
  SettingsFormValues,
  unknown,
  EditableSettings
>;

interface SettingsConfirmation {
  message: string;
  isDestructive: boolean;
  /** Rejects with a `Failure`. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

interface SettingsEditor {
  form: SettingsForm;
  warnings: SettingsWarning[];
  /** Saves, unless the change has warnings: then it sets `confirmation`. */
  submission: FormSubmit;
  /** An `ErrorReason` whose field cannot take the focus, and so may be out of view. */
  error: string | undefined;
  confirmation: SettingsConfirmation | null;
  undoChanges: () => void;
}

const FIELD_NAMES = settingsFormSchema.keyof().options;

/** A field that changed after `submittedValues` were sent stays as an unsaved change. */
function resetKeepingLaterEdits(
  form: SettingsForm,
  savedValues: SettingsFormValues,
  submittedValues: SettingsFormValues,
): void {
  const currentValues = form.getValues();
  form.reset(savedValues, { keepDirtyValues: false });
  for (const name of FIELD_NAMES) {
    if (!shallowEqual(currentValues[name], submittedValues[name])) {
      form.setValue(name, currentValues[name], { shouldDirty: true });
    }
  }
}

export function useSettingsForm(): SettingsEditor {
  const { t } = useTranslation('settings');
  const { settings } = useProfile();
  const { showToast } = useToast();
  const [updateSettings] = useUpdateSettingsMutation();
  const [unconfirmedSettings, setUnconfirmedSettings] =
    useState<EditableSettings | null>(null);

  const savedValues = toSettingsFormValues(settings);
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    // Another admin's change reaches the fields that this one has not edited.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({
    control: form.control,
    compute: (current: SettingsFormValues) => current,
  });
  const { isDirty, errors } = form.formState;
  const changeWarnings = useSettingsWarnings(values);
  // After a save, the form has the new values before the profile has.
  const warnings = isDirty ? changeWarnings : [];
  const hasWarning = (kind: SettingsWarning['kind']) =>
    warnings.some(warning => warning.kind === kind);

  async function saveSettings(next: EditableSettings): Promise<void> {
    const submittedValues = form.getValues();
    await updateSettings(next).unwrap();
    resetKeepingLaterEdits(form, toSettingsFormValues(next), submittedValues);
    showToast(t('saved'));
  }

  const submission = useFormSubmit(form, async next => {
    if (warnings.length > 0) {
      setUnconfirmedSettings(next);
    } else {
      await saveSettings(next);
    }
  });

  return {
    form,
    warnings,
    submission,
    error: submission.formError ?? errors.workDays?.message,
    confirmation: unconfirmedSettings && {
      message: t(
        hasWarning('reconsent')
          ? 'effects.confirmReconsentMessage'
          : 'effects.confirmMessage',
      ),
      isDestructive: hasWarning('deletion'),
      onConfirm: () => saveSettings(unconfirmedSettings),
      onClose: () => setUnconfirmedSettings(null),
    },
    undoChanges: () => form.reset(savedValues, { keepDirtyValues: false }),
  };
}
