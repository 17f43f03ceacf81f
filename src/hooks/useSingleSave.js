import { useRef } from 'react';
import { useDatabaseMutation } from './useDatabaseMutation';

/**
 * Wraps useDatabaseMutation for a screen that closes after its save. `save` is ignored until the previous one has
 * failed, because the second press of a double tap can arrive before the render that disables the button.
 */
export function useSingleSave(write, options) {
  const hasStarted = useRef(false);
  const { mutate, isPending, isSuccess } = useDatabaseMutation(write, {
    ...options,
    onSettled(_, error) {
      hasStarted.current = !error;
    },
  });

  function save(input, callbacks) {
    if (!hasStarted.current) {
      hasStarted.current = true;
      mutate(input, callbacks);
    }
  }

  return { save, isSaving: isPending || isSuccess };
}
