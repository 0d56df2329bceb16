import type { LucideIcon } from 'lucide-react-native';
import { useState, type JSX, type ReactNode } from 'react';
import { PillButton } from '../buttons/PillButton';
import { InlineError } from '../feedback/InlineError';
import type { FormSubmit } from '../../hooks/use-form-submit';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ModalSheet } from './ModalSheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  submitLabel: string;
  submission: FormSubmit;
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form, open for as long as it is mounted. Closing it with changes asks first. */
export function FormSheet({
  submitLabel,
  submission,
  hasChanges,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): JSX.Element {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { submit, isSubmitting, formError } = submission;

  function requestClose(): void {
    if (isSubmitting) {
      return;
    }
    if (hasChanges) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  return (
    <ModalSheet
      {...sheetProps}
      isVisible
      onClose={requestClose}
      footer={
        <>
          <InlineError error={formError} />
          <PillButton
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <DiscardChangesSheet
        isVisible={isDiscarding}
        onDiscard={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </ModalSheet>
  );
}
