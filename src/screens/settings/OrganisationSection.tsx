import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { splitHolidays } from '../../../domain/admin/holidays';
import { useToast } from '../../hooks/use-toast';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useRequestReconsentMutation } from '../../redux/endpoints/settings-endpoints';

export function OrganisationSection(): JSX.Element {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { user, organisation, settings } = useProfile();
  const { formatDate } = useFormatters();
  const { showToast } = useToast();
  const [requestReconsent] = useRequestReconsentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [nextHoliday] = splitHolidays(
    organisation.holidays,
    useToday(),
  ).upcoming;

  async function confirmReconsent(): Promise<void> {
    await requestReconsent({}).unwrap();
    showToast(t('reconsent.done'));
  }

  return (
    <>
      <Section title={t('organisation')}>
        <ListGroup>
          <ListRow
            icon={CalendarHeart}
            title={t('holidays.title')}
            subtitle={
              nextHoliday === undefined
                ? t('holidays.noneUpcoming')
                : t('holidays.next', {
                    name: nextHoliday.name,
                    date: formatDate(nextHoliday.date, 'dayMonth'),
                  })
            }
            onPress={() => navigation.navigate('Holidays')}
          />
          <ListRow
            icon={ShieldAlert}
            title={t('reconsent.title')}
            subtitle={t('reconsent.version', {
              version: settings.consentVersion,
            })}
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={CircleUser}
          title={t('account')}
          subtitle={user.name}
          onPress={() => navigation.navigate('Account')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        icon={ShieldAlert}
        title={t('reconsent.confirmTitle')}
        message={t('reconsent.confirmMessage')}
        confirmLabel={t('reconsent.action')}
        onConfirm={confirmReconsent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
