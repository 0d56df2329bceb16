import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/badges/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useTracking } from '../../hooks/use-tracking';
import type { PermissionName } from '../../services/device/permission-gateway';
import { RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { PERMISSION_ICONS } from './permission-checks';

const MARK_SIZE = 26;

interface PermissionListProps {
  names: readonly PermissionName[];
}

export function PermissionList({ names }: PermissionListProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { colors } = useTheme();
  const { permissions } = useTracking();
  return (
    <ListGroup>
      {names.map(name => (
        <ListRow
          key={name}
          title={t(`permissions.${name}.title`)}
          subtitle={t(`permissions.${name}.purpose`)}
          leading={
            <IconCircle
              icon={PERMISSION_ICONS[name]}
              tone={permissions[name] ? 'accent' : 'neutral'}
              size={40}
            />
          }
          trailing={
            <View
              accessible
              role="img"
              aria-label={t(
                permissions[name]
                  ? 'permissions.granted'
                  : 'permissions.notGranted',
              )}
            >
              {permissions[name] ? (
                <IconCircle icon={Check} isSolid size={MARK_SIZE} />
              ) : (
                <View
                  style={[
                    styles.emptyMark,
                    { borderColor: colors.textSecondary },
                  ]}
                />
              )}
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
});
