import type { Adapters } from '@/adapters/Adapters';
import { postResultAlerts, saveResultBaseline } from '@/services/reminders/resultAlerts';
import { loadServices, type Services } from '@/services/services';

/** Runs every step in order, also after one fails, then rejects with the first failure. */
async function runBackgroundRefresh(services: Services): Promise<void> {
  const steps = [
    () => saveResultBaseline(services),
    () => services.refreshPeriods(),
    () => services.checkCloudPrizes(),
    () => postResultAlerts(services),
    () => services.postContentAlerts(),
    () => services.reconcileReminders(),
    () => services.sendPendingRequests(),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Call at module scope of the entry: a background launch mounts no component. */
export function defineBackgroundRefresh(adapters: Adapters): void {
  adapters.backgroundTask.defineTask(async () =>
    runBackgroundRefresh(await loadServices(adapters)),
  );
}
