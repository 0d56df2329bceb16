import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { useReviewItems } from '../../hooks/use-review-items';

export function PayrollLinks(): JSX.Element {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const itemCount = useReviewItems().currentData?.length ?? 0;

  return (
    <ButtonRow>
      <PillButton
        isCompact
        variant="secondary"
        label={itemCount > 0 ? `${t('title')} · ${itemCount}` : t('title')}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      <PillButton
        isCompact
        variant="secondary"
        label={t('periods.title')}
        onPress={() => navigation.navigate('PayPeriods')}
      />
    </ButtonRow>
  );
}
