import type { Adapters } from '@/adapters/Adapters';
import { combineSubscriptions } from '@/domain/subscriptions';

import { createAccountServices, type AccountServices, startAccountSync } from './accountServices';
import {
  createCloudPrizeServices,
  type CloudPrizeServices,
  startCloudPrizeSync,
} from './cloudPrizeServices';
import { createContentServices, type ContentServices, startContentSync } from './contentServices';
import { type CoreServices, createCoreServices } from './coreServices';
import { startNetworkSync } from './networkSync';
import { createRecordServices, type RecordServices, startRecordSync } from './recordServices';
import {
  createReminderServices,
  type ReminderServices,
  startReminderSync,
} from './reminderServices';

export type Services = CoreServices &
  RecordServices &
  CloudPrizeServices &
  ContentServices &
  ReminderServices &
  AccountServices;

/** Each area receives the services of the areas before it. */
async function createServices(adapters: Adapters): Promise<Services> {
  const core = await createCoreServices(adapters);
  const withRecords = { ...core, ...(await createRecordServices(core)) };
  const withCloudPrizes = { ...withRecords, ...createCloudPrizeServices(withRecords) };
  const withContent = { ...withCloudPrizes, ...(await createContentServices(withCloudPrizes)) };
  const withReminders = { ...withContent, ...createReminderServices(withContent) };
  return { ...withReminders, ...(await createAccountServices(withReminders)) };
}

const servicesByAdapters = new WeakMap<Adapters, Promise<Services>>();

/**
 * Memoized, so that the interface and the background task share one connection and one set of
 * stores. A failure is not memoized, so that it can be retried.
 */
export function loadServices(adapters: Adapters): Promise<Services> {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  services.catch(() => servicesByAdapters.delete(adapters));
  return services;
}

/** Starts the subscriptions and requests of an open app. Returns the function that stops them. */
export function startSync(services: Services): () => void {
  return combineSubscriptions([
    startNetworkSync(services),
    startRecordSync(services),
    startCloudPrizeSync(services),
    startContentSync(services),
    startReminderSync(services),
    startAccountSync(services),
  ]);
}
