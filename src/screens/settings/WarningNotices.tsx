import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { WidenedTerm } from '../../../domain/consent/widened-terms';
import { Notice } from '../../components/feedback/Notice';
import type { SettingsWarning } from '../../hooks/use-settings-warnings';

const ICONS = { reconsent: ShieldAlert, deletion: Trash };

interface WarningNoticesProps {
  warnings: readonly SettingsWarning[];
  /** Shows only the warnings that these settings cause. */
  terms?: readonly WidenedTerm[];
}

export function WarningNotices({
  warnings,
  terms,
}: WarningNoticesProps): JSX.Element {
  return (
    <>
      {warnings
        .filter(({ term }) => terms === undefined || terms.includes(term))
        .map(({ term, kind, tone, message }) => (
          <Notice key={term} icon={ICONS[kind]} tone={tone} message={message} />
        ))}
    </>
  );
}
