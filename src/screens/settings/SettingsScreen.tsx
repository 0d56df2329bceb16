import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/layout/Stack';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SPACING } from '../../themes/tokens';
import { MileageSection } from './MileageSection';
import { OrganisationSection } from './OrganisationSection';
import {
  RetentionSection,
  TrackingSection,
  WorkHoursSection,
} from './TermsSections';
import { useSettingsForm } from '../../hooks/use-settings-form';
import { WarningNotices } from './WarningNotices';

interface SettingsScreenProps {
  onDirtyChange: (isDirty: boolean) => void;
}

export function SettingsScreen({
  onDirtyChange,
}: SettingsScreenProps): JSX.Element {
  const { t } = useTranslation(['settings', 'common']);
  const {
    form,
    warnings,
    submission,
    unconfirmedSettings,
    saveSettings,
    closeConfirmation,
    undoChanges,
  } = useSettingsForm();
  const { isDirty, errors } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const error = submission.formError ?? errors.workDays?.message;
  const sectionProps = { form, warnings: isDirty ? warnings : [] };
  const header = (
    <>
      <TitleHeader
        title={t('title')}
        action={
          <Row gap="xs">
            {isDirty && (
              <IconButton
                icon={Undo2}
                label={t('undo')}
                onPress={undoChanges}
              />
            )}
            <PillButton
              isCompact
              variant={isDirty ? 'primary' : 'secondary'}
              label={t('common:save')}
              isDisabled={!isDirty}
              isLoading={submission.isSubmitting}
              onPress={submission.submit}
            />
          </Row>
        }
      />
      {/* The field at fault may be scrolled out of view. */}
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError error={error} />
        </View>
      )}
    </>
  );

  return (
    <ScrollScreen header={header}>
      <TrackingSection {...sectionProps} />
      <WorkHoursSection {...sectionProps} />
      <RetentionSection {...sectionProps} />
      <MileageSection form={form} />
      <OrganisationSection />
      {unconfirmedSettings !== null && (
        <ConfirmSheet
          isVisible
          isDestructive={warnings.some(({ kind }) => kind === 'deletion')}
          icon={ShieldAlert}
          title={t('effects.confirmTitle')}
          message={t(
            warnings.some(({ kind }) => kind === 'reconsent')
              ? 'effects.confirmReconsentMessage'
              : 'effects.confirmMessage',
          )}
          confirmLabel={t('common:save')}
          onConfirm={() => saveSettings(unconfirmedSettings)}
          onClose={closeConfirmation}
        >
          <WarningNotices warnings={warnings} />
        </ConfirmSheet>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
