import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';

/**
 * Runs the SQLite query `queryFn`, and runs it again when a result or the date changes.
 * An unfocused screen keeps its data and neither renders nor queries on a write.
 */
export function useInvoiceQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  const today = useToday();
  const resultRevision = useStore(useServices().recordsStore, (state) =>
    isFocused ? state.resultRevision : null,
  );

  return useQuery({
    queryKey: ['invoices', ...queryKey, today, resultRevision],
    queryFn,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
