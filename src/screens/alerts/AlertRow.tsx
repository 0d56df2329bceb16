import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import { IconCircle } from '../../components/badges/IconCircle';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { ALERT_TYPE_TONES } from '../../themes/status-tones';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const TYPE_ICONS = { enter: LogIn, exit: LogOut };

interface AlertRowProps {
  alert: GeofenceEvent;
  isUnread: boolean;
  onPress: () => void;
}

export function AlertRow({
  alert,
  isUnread,
  onPress,
}: AlertRowProps): JSX.Element {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const description = t(alert.type, { geofence: alert.geofenceName });
  const time = formatTime(alert.ts);
  const labelParts = [
    alert.userName,
    description,
    time,
    ...(isUnread ? [t('unread')] : []),
  ];

  return (
    <Touchable aria-label={labelParts.join(', ')} onPress={onPress}>
      <Row style={styles.row}>
        <IconCircle
          icon={TYPE_ICONS[alert.type]}
          tone={ALERT_TYPE_TONES[alert.type]}
          size={40}
        />
        <TextBlock
          title={alert.userName}
          subtitle={description}
          weight={isUnread ? 'bold' : 'medium'}
          numberOfLines={2}
        />
        <Row gap="sm">
          {isUnread && (
            <View
              style={[styles.unreadDot, { backgroundColor: colors.accentText }]}
            />
          )}
          <Typography
            variant="secondary"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
          >
            {time}
          </Typography>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill },
});
