import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reportError } from '../services/crashReporting/reportError';
import { useAdapters } from './useAdapters';
import { useDatabase } from './useDatabase';
import { useToast } from './useToast';

/**
 * Returns a mutation that runs `write(transaction, input)` in one transaction. A failure is reported and shown as a
 * toast, unless `isExpectedError(error)` says that the caller shows it, as with a taken name.
 */
export function useDatabaseMutation(write, { isExpectedError, onError, ...options } = {}) {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  const { showError } = useToast();
  const database = useDatabase();

  return useMutation({
    mutationFn: (input) => database.runTransaction((transaction) => write(transaction, input)),
    onError(error, ...details) {
      if (!isExpectedError?.(error)) {
        reportError(crashReporter, error, 'databaseMutation');
        showError(t('saveFailed'));
      }
      return onError?.(error, ...details);
    },
    ...options,
  });
}
