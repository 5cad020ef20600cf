import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` ignores a call while one is pending, so a double tap acts once. `onSuccess` runs only
 * while the caller is mounted, so it can navigate. `retry` repeats the last call; a form calls `clearError` on
 * each edit, so that a retry cannot store outdated input.
 */
export const useSingleFlightMutation = ({ onSuccess, ...mutationOptions }) => {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ mutationKey, ...mutationOptions });

  const mutate = (variables) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(variables, { onSuccess });
  };

  const clearError = () => {
    if (mutation.isError) mutation.reset();
  };

  return { ...mutation, mutate, clearError, retry: () => mutate(mutation.variables) };
};
