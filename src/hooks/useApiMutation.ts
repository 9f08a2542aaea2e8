import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/services/apiClient';

import { useApiClient } from './useApiClient';

export type ApiMutation<Variables, Data = void> = UseMutationResult<Data, Error, Variables>;

type ApiMutationOptions = Pick<UseMutationOptions, 'mutationKey' | 'scope'> & {
  onError?: (error: Error) => void;
};

/** A mutation that succeeds only once the queries under `affectedQueryKeys` have refetched. */
export function useApiMutation<Variables, Data>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Data>,
  affectedQueryKeys: QueryKey[],
  { onError, ...options }: ApiMutationOptions = {},
): ApiMutation<Variables, Data> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  function invalidateAffectedQueries(): Promise<unknown> {
    return Promise.all(
      affectedQueryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  return useMutation({
    ...options,
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: invalidateAffectedQueries,
    onError: (error) => {
      // An unanswered request may have been applied, and a rejected one suggests a stale cache.
      void invalidateAffectedQueries();
      onError?.(error);
    },
  });
}
