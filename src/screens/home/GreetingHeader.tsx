import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/first-name';
import { toLocalTime } from '../../../domain/time/time-zone';
import { Avatar } from '../../components/badges/Avatar';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { MapHeader } from '../../components/maps/MapHeader';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { getMotionStatus } from './work-status';

function getDayPart(localTime: string): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '04:00' || localTime >= '18:00') {
    return 'evening';
  }
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

interface GreetingHeaderProps {
  hasRoute: boolean;
}

export function GreetingHeader({ hasRoute }: GreetingHeaderProps): JSX.Element {
  const { t } = useTranslation(['home', 'privacy']);
  const navigation = useNavigation();
  const { user, organisation } = useProfile();
  const { state, workDate } = useTracking();
  const { formatDateOf } = useFormatters();
  const now = useNow();
  const dayPart = getDayPart(toLocalTime(now, organisation.timeZone));

  return (
    <MapHeader>
      <Touchable
        aria-label={t('privacy:account.title')}
        onPress={() => navigation.navigate('Account')}
      >
        <Avatar
          name={user.name}
          status={getMotionStatus(state)}
          hasStatusIcon={false}
        />
      </Touchable>
      <View style={styles.text}>
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {t(`greeting.${dayPart}`, { name: getFirstName(user.name) })}
        </Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
          {formatDateOf(now, 'long')}
        </Typography>
      </View>
      {hasRoute && (
        <IconButton
          variant="map"
          icon={Maximize2}
          label={t('map.open')}
          onPress={() =>
            navigation.navigate('EmployeeTabs', {
              screen: 'History',
              params: { date: workDate },
            })
          }
        />
      )}
    </MapHeader>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
