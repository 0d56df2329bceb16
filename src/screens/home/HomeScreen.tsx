import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/layout/Stack';
import { SPACING } from '../../themes/tokens';
import { DeviceTiles } from './DeviceTiles';
import { HomeBanners } from './HomeBanners';
import { HomeButton } from './HomeButton';
import { StatusCard } from './StatusCard';
import { TodayCard } from './TodayCard';
import { MAP_OVERLAP, TodayMap } from './TodayMap';
import { WorkActions } from './WorkActions';

export function HomeScreen(): JSX.Element {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <ScrollScreen hero={<TodayMap />} contentStyle={styles.content}>
      <HomeBanners />
      <StatusCard />
      <DeviceTiles />
      <TodayCard />
      <WorkActions />
      <Row isWrapping gap="sm">
        <HomeButton
          hasChevron
          icon={RouteIcon}
          label={t('links.history')}
          onPress={() =>
            navigation.navigate('EmployeeTabs', { screen: 'History' })
          }
        />
        <HomeButton
          hasChevron
          icon={ShieldCheck}
          label={t('links.consent')}
          onPress={() =>
            navigation.navigate('EmployeeTabs', { screen: 'Privacy' })
          }
        />
      </Row>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, marginTop: -MAP_OVERLAP, paddingTop: 0 },
});
