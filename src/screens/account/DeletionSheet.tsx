import Trash from 'lucide-react-native/icons/trash';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import type { FormSubmit } from '../../hooks/use-form-submit';
import { ModalSheet } from '../../components/sheets/ModalSheet';

interface DeletionSheetProps {
  title: string;
  submission: FormSubmit;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around the form that confirms a deletion. */
export function DeletionSheet({
  title,
  submission: { submit, isSubmitting, formError },
  onClose,
  children,
}: DeletionSheetProps): JSX.Element {
  const { t } = useTranslation('common');
  return (
    <ModalSheet
      isVisible
      icon={Trash}
      tone="danger"
      title={title}
      onClose={() => !isSubmitting && onClose()}
      footer={
        <>
          <InlineError error={formError} />
          <ButtonRow>
            <PillButton
              variant="secondary"
              label={t('cancel')}
              isDisabled={isSubmitting}
              onPress={onClose}
            />
            <PillButton
              variant="danger"
              label={t('delete')}
              isLoading={isSubmitting}
              onPress={submit}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
    </ModalSheet>
  );
}
