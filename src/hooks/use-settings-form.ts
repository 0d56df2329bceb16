import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  settingsFormSchema,
  toSettingsFormValues,
  type SettingsFormValues,
} from '../../domain/admin/form-schemas';
import type { EditableSettings } from '../../domain/schemas/settings';
import { useToast } from './use-toast';
import { useFormSubmit } from './use-form-submit';
import { useProfile } from './use-profile';
import {
  useSettingsWarnings,
  type SettingsWarning,
} from './use-settings-warnings';
import { useUpdateSettingsMutation } from '../redux/endpoints/settings-endpoints';

export type SettingsForm = UseFormReturn<
  SettingsFormValues,
  unknown,
  EditableSettings
>;

interface SettingsEditor {
  form: SettingsForm;
  warnings: SettingsWarning[];
  /** Saves, unless the change has warnings: then it sets `unconfirmedSettings`. */
  submission: ReturnType<typeof useFormSubmit>;
  unconfirmedSettings: EditableSettings | null;
  saveSettings: (settings: EditableSettings) => Promise<void>;
  closeConfirmation: () => void;
  undoChanges: () => void;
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
  const warnings = useSettingsWarnings(values);

  async function saveSettings(next: EditableSettings): Promise<void> {
    await updateSettings(next).unwrap();
    form.reset(toSettingsFormValues(next), { keepDirtyValues: false });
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
    unconfirmedSettings,
    saveSettings,
    closeConfirmation: () => setUnconfirmedSettings(null),
    undoChanges: () => form.reset(savedValues, { keepDirtyValues: false }),
  };
}
