import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useRuntime } from '../../hooks/use-runtime';

export function WithdrawButton(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { tracking } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PillButton
        isCompact
        variant="danger"
        label={t('withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        icon={ShieldOff}
        title={t('withdraw.question')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        onConfirm={tracking.withdrawConsent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
