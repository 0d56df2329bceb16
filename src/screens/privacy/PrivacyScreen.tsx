import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Eye from 'lucide-react-native/icons/eye';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConsentCard } from './ConsentCard';
import { DeleteHistoryRow } from './DeleteHistoryRow';
import { DownloadDataRow } from './DownloadDataRow';
import { EarlierConsentsRow } from './EarlierConsentsRow';

export function PrivacyScreen(): JSX.Element {
  const { t } = useTranslation(['privacy', 'consent', 'home']);
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<TitleHeader title={t('home:tabs.privacy')} />}>
      <Section title={t('home:links.consent')}>
        <ConsentCard />
      </Section>
      <Section title={t('yourData')}>
        <ListGroup>
          <ListRow
            icon={Eye}
            title={t('views.title')}
            onPress={() => navigation.navigate('RouteViews')}
          />
          <EarlierConsentsRow />
          <DownloadDataRow />
          <DeleteHistoryRow />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={Activity}
          title={t('consent:health.title')}
          onPress={() => navigation.navigate('TrackingHealth')}
        />
        <ListRow
          icon={CircleUser}
          title={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
