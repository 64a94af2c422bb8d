import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { RecordCounts } from '@/domain/backupDocument';

/** Returns `undefined` until SQLite has answered. */
export function useLocalRecordCounts(): RecordCounts | undefined {
  const { countLocalRecords, revisionStore } = useServices();
  const { revision } = useStore(revisionStore);
  return useQuery({
    queryKey: ['localRecordCounts', revision],
    queryFn: countLocalRecords,
  }).data;
}
