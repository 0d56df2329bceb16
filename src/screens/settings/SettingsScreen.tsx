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
  const { form, warnings, submission, error, confirmation, undoChanges } =
    useSettingsForm();
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const sectionProps = { form, warnings };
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
      {confirmation !== null && (
        <ConfirmSheet
          {...confirmation}
          isVisible
          icon={ShieldAlert}
          title={t('effects.confirmTitle')}
          confirmLabel={t('common:save')}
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
