import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConsentTerms } from '../../../domain/schemas/consent';
import { IconCircle } from '../../components/badges/IconCircle';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { useRuntime } from '../../hooks/use-runtime';
import { SPACING } from '../../themes/tokens';

const TERM_ICONS = [
  ['what', MapPin],
  ['when', Clock],
  ['who', Eye],
  ['retention', CalendarClock],
  ['control', Power],
] as const;

interface TermsCardProps {
  terms: ConsentTerms;
}

export function TermsCard({ terms }: TermsCardProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { operatingSystem } = useRuntime().device;
  const { organisation } = useProfile();
  const { formatWorkHours } = useFormatters();
  const descriptions = {
    what: t('terms.what.text', {
      seconds: terms.intervalSec,
      metres: terms.distanceFilterM,
    }),
    when: t(`terms.when.${operatingSystem}`, { hours: formatWorkHours(terms) }),
    who: t('terms.who.text', { organisation: organisation.name }),
    retention: t('terms.retention.text', { days: terms.retentionDays }),
    control: t('terms.control.text'),
  };
  return (
    <Card style={styles.card}>
      {TERM_ICONS.map(([term, icon]) => (
        <Row key={term} style={styles.row}>
          <IconCircle icon={icon} size={40} />
          <TextBlock
            weight="bold"
            title={t(`terms.${term}.title`)}
            subtitle={descriptions[term]}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { alignItems: 'flex-start' },
});
