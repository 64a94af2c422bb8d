import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { HttpStatusCode, isAxiosError } from 'axios';
import * as z from 'zod';

import type { Database } from '@/db/database';
import { deleteValue, readValue, writeValue } from '@/db/keyValueRepository';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Enables persistence in SQLite. Stored data that fails this schema is dropped. */
      cacheSchema?: z.ZodType;
    };
  }
}

const STALE_TIME_MS = 60_000;

function createSqlitePersister(
  database: Database,
  cacheSchema: z.ZodType,
): ReturnType<typeof createQueryPersister> {
  return createQueryPersister<PersistedQuery>({
    maxAge: Infinity,
    refetchOnRestore: 'always',
    storage: {
      getItem: (key) =>
        database.read((executor) => readValue(executor, key, z.custom<PersistedQuery>())),
      setItem: (key, entry) => database.transaction((executor) => writeValue(executor, key, entry)),
      removeItem: (key) => database.transaction((executor) => deleteValue(executor, key)),
    },
    serialize: (entry) => entry,
    deserialize: (entry) => ({
      ...entry,
      state: { ...entry.state, data: cacheSchema.parse(entry.state.data) },
    }),
  });
}

/** Retries a 5xx once. Retrying a timeout or a network error would delay the offline state. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return failureCount === 0 && status !== undefined && status >= HttpStatusCode.InternalServerError;
}

/** A persisted query is restored on its first use, so launch reads no cache entry. */
export function createQueryClient(database: Database): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The system can report no connectivity on a network that works, so no request is paused.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
        persister: (queryFn, context, query) => {
          const cacheSchema = query.meta?.cacheSchema;
          return cacheSchema
            ? createSqlitePersister(database, cacheSchema).persisterFn(queryFn, context, query)
            : queryFn(context);
        },
      },
      mutations: { networkMode: 'always' },
    },
  });
}
