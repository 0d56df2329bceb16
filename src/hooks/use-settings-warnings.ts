import { useTranslation } from 'react-i18next';
import { isActiveEmployee } from '../../domain/admin/members';
import { getSettingsEffects } from '../../domain/admin/settings-effects';
import type { WidenedTerm } from '../../domain/consent/widened-terms';
import type { ConsentTerms } from '../../domain/schemas/consent';
import { useGetMembersQuery } from '../redux/endpoints/people-endpoints';
import type { Tone } from '../themes/tokens';
import { useProfile } from './use-profile';

export interface SettingsWarning {
  /** The setting that causes it. */
  term: WidenedTerm;
  kind: 'reconsent' | 'deletion';
  tone: Tone;
  message: string;
}

/** What saving `next` will cause, as sentences. */
export function useSettingsWarnings(next: ConsentTerms): SettingsWarning[] {
  const { t } = useTranslation('settings');
  const { settings } = useProfile();
  const employeeCount =
    useGetMembersQuery().currentData?.filter(isActiveEmployee).length;
  const { widenedTerms, isRetentionShortened } = getSettingsEffects(
    settings,
    next,
  );

  const people =
    employeeCount === undefined
      ? t('effects.everyone')
      : t('effects.employees', { count: employeeCount });
  const warnings = (employeeCount === 0 ? [] : widenedTerms).map(
    (term): SettingsWarning => ({
      term,
      kind: 'reconsent',
      tone: 'warning',
      message: t('effects.reconsent', {
        people,
        reason: t(`effects.reasons.${term}`),
      }),
    }),
  );
  if (isRetentionShortened) {
    const message = t('effects.deletion', { days: next.retentionDays });
    warnings.push({
      term: 'retentionDays',
      kind: 'deletion',
      tone: 'danger',
      message,
    });
  }
  return warnings;
}
