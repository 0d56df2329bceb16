import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Geofence } from '../../../domain/schemas/geofence';
import { BackButton } from '../../components/buttons/BackButton';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { useGeofenceForm } from '../../hooks/use-geofence-form';
import { useUnsavedChangesGuard } from '../../components/forms/use-unsaved-changes-guard';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { MapHeader } from '../../components/maps/MapHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { GeofenceFields } from './GeofenceFields';
import { GeofenceMap } from './GeofenceMap';

interface GeofenceEditorProps {
  /** Null adds one. */
  geofence: Geofence | null;
}

export function GeofenceEditor({ geofence }: GeofenceEditorProps): JSX.Element {
  const { t } = useTranslation(['geofences', 'common']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const [isDeleting, setIsDeleting] = useState(false);
  const {
    form,
    submission,
    center,
    radiusM,
    isFinished,
    setCenter,
    deleteGeofence,
  } = useGeofenceForm(geofence);

  // The screen leaves in an effect, after the render that has released the guard.
  const discardSheet = useUnsavedChangesGuard(
    form.formState.isDirty && !isFinished,
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen isFullBleed>
      <GeofenceMap
        center={center}
        radiusM={radiusM}
        onCenterChange={setCenter}
      />
      <MapHeader>
        <BackButton variant="map" />
        <Typography
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(geofence === null ? 'editor.addTitle' : 'editor.editTitle')}
        </Typography>
        <View style={styles.headerAction}>
          {geofence !== null && (
            <IconButton
              icon={Trash}
              variant="map"
              color="danger"
              label={t('editor.delete')}
              onPress={() => setIsDeleting(true)}
            />
          )}
        </View>
      </MapHeader>
      <View
        style={[styles.panel, { backgroundColor: colors.sheet, paddingBottom }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.gutters}
        >
          <GeofenceFields control={form.control} />
        </ScrollView>
        <Column gap="sm" style={styles.gutters}>
          <InlineError error={submission.formError} />
          <PillButton
            label={t('editor.save')}
            isLoading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </Column>
      </View>
      {geofence !== null && (
        <ConfirmSheet
          isDestructive
          isVisible={isDeleting}
          icon={Trash}
          title={t('editor.deleteTitle', { name: geofence.name })}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deleteGeofence(geofence.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { width: SIZES.touchTarget },
  panel: {
    maxHeight: '62%',
    gap: SPACING.sm,
    marginTop: -RADII.sheet,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  gutters: { paddingHorizontal: SPACING.lg },
});
