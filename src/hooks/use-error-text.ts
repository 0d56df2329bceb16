import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isErrorReason } from '../../domain/errors';
import { toFailure } from '../services/firebase/failures';

/**
 * Returns a function that gives the text for an endpoint's or service's error,
 * or for the `message` of a form field's error.
 */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error => {
      if (typeof error === 'string') {
        return t(isErrorReason(error) ? error : 'invalidInput');
      }
      return t(toFailure(error).reason);
    },
    [t],
  );
}
