import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listWidenedTerms,
  type WidenedTerm,
} from '../../../domain/consent/widened-terms';
import type { ConsentTerms } from '../../../domain/schemas/consent';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/use-formatters';

interface TermChangesProps {
  agreedTerms: ConsentTerms;
  currentTerms: ConsentTerms;
}

export function TermChanges({
  agreedTerms,
  currentTerms,
}: TermChangesProps): JSX.Element {
  const { t } = useTranslation('consent');
  const { formatWorkDays } = useFormatters();

  function formatTerm(terms: ConsentTerms, term: WidenedTerm): string {
    switch (term) {
      case 'workDays':
        return formatWorkDays(terms.workDays);
      case 'workHours':
        return `${terms.workStart}–${terms.workEnd}`;
      default:
        return String(terms[term]);
    }
  }

  const changes = listWidenedTerms(agreedTerms, currentTerms).map(term =>
    t(`changes.${term}`, {
      before: formatTerm(agreedTerms, term),
      after: formatTerm(currentTerms, term),
    }),
  );
  return changes.length === 0 ? (
    <Banner
      icon={RefreshCw}
      tone="accent"
      title={t('changes.noneTitle')}
      message={t('changes.noneMessage')}
    />
  ) : (
    <Banner
      icon={RefreshCw}
      title={t('changes.title')}
      message={changes.join('\n')}
    />
  );
}
