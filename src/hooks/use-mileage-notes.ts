import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseMileageRate } from '../../domain/admin/form-schemas';
import { mileageSettingsSchema } from '../../domain/schemas/settings';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';
import type { SettingsForm } from './use-settings-form';

const EXAMPLE_DISTANCE = 100;

interface MileageNotes {
  /** What a round distance pays at the typed rate. */
  example: string | null;
  /** Set when the unit has changed and the rate has not. */
  unitWarning: string | null;
}

export function useMileageNotes({ control }: SettingsForm): MileageNotes {
  const { t } = useTranslation('settings');
  const { settings } = useProfile();
  const { formatMoney } = useFormatters();
  const [unit, rateText, currency] = useWatch({
    control,
    name: ['distanceUnit', 'mileageRate', 'currency'],
  });
  const mileage = mileageSettingsSchema.safeParse({
    distanceUnit: unit,
    mileageRate: parseMileageRate(rateText),
    currency,
  }).data;
  if (mileage === undefined || mileage.mileageRate === 0) {
    return { example: null, unitWarning: null };
  }

  const amount = formatMoney(
    EXAMPLE_DISTANCE * mileage.mileageRate,
    mileage.currency,
  );
  const isRateUnconverted =
    unit !== settings.distanceUnit &&
    mileage.mileageRate === settings.mileageRate;
  return {
    example: t('mileage.example', { distance: EXAMPLE_DISTANCE, unit, amount }),
    unitWarning: isRateUnconverted ? t('mileage.unitChanged', { unit }) : null,
  };
}
