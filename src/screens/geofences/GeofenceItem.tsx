import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GEOFENCE_SWITCHES } from '../../../domain/admin/form-schemas';
import type { Geofence } from '../../../domain/schemas/geofence';
import { Badge } from '../../components/badges/Badge';
import { IconCircle } from '../../components/badges/IconCircle';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { SWITCH_ICONS } from './switch-icons';

interface GeofenceItemProps {
  geofence: Geofence;
  onPress: () => void;
}

export function GeofenceItem({
  geofence,
  onPress,
}: GeofenceItemProps): JSX.Element {
  const { t } = useTranslation('geofences');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const enabledSwitches = GEOFENCE_SWITCHES.filter(name => geofence[name]);

  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Row>
        <IconCircle icon={Building} />
        <TextBlock
          variant="heading"
          title={geofence.name}
          subtitle={t('radiusOf', { value: formatNumber(geofence.radiusM) })}
          numberOfLines={2}
        />
        <ChevronRight size={18} color={colors.textSecondary} />
      </Row>
      <Row isWrapping gap="xs">
        {enabledSwitches.map(name => (
          <Badge
            key={name}
            icon={SWITCH_ICONS[name]}
            tone={name === 'autoClockIn' ? 'accent' : 'neutral'}
            label={t(`badges.${name}`)}
          />
        ))}
        {enabledSwitches.length === 0 && <Badge label={t('badges.none')} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
