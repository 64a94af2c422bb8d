import * as z from 'zod';

import { readValue, writeValue } from '@/db/keyValueRepository';
import { getClaimWindowState } from '@/domain/claim';
import type { PeriodSummary } from '@/domain/periodSummary';
import { getTaiwanDate } from '@/domain/taiwanTime';
import type { CoreServices } from '@/services/coreServices';
import type { RecordServices } from '@/services/recordServices';
import { buildResultText } from '@/services/reminders/notificationTexts';

const BASELINE_KEY = 'resultAlertBaseline';

/** Maps `periodId` to the `wonTwd` that needs no alert, or to null while a result is awaited. */
const baselineSchema = z.record(z.string(), z.number().nullable());

type Baseline = z.infer<typeof baselineSchema>;
type Dependencies = CoreServices & RecordServices;

async function readBaseline({ database }: Dependencies): Promise<Baseline> {
  return (
    (await database.read((executor) => readValue(executor, BASELINE_KEY, baselineSchema))) ?? {}
  );
}

function writeBaseline({ database }: Dependencies, baseline: Baseline): Promise<void> {
  return database.transaction((executor) => writeValue(executor, BASELINE_KEY, baseline));
}

/** Returns the periods that have invoices and whose claim window has not closed. */
async function listCurrentSummaries(services: Dependencies): Promise<PeriodSummary[]> {
  const today = getTaiwanDate(new Date());
  const periodIds = await services.listInvoicePeriodIds();
  const summaries = await Promise.all(periodIds.map(services.getPeriodSummary));
  return summaries.filter(({ schedule }) => getClaimWindowState(schedule, today) !== 'closed');
}

/**
 * Call before fetching numbers. The baseline is persisted, so that a result is still posted when
 * the system ends the task between the fetch and `postResultAlerts`.
 */
export async function saveResultBaseline(services: Dependencies): Promise<void> {
  const previousBaseline = await readBaseline(services);
  const baseline: Baseline = {};
  for (const { periodId, hasWinningNumbers, wonTwd } of await listCurrentSummaries(services)) {
    const isAwaited = !hasWinningNumbers || previousBaseline[periodId] === null;
    baseline[periodId] = isAwaited ? null : wonTwd;
  }
  await writeBaseline(services, baseline);
}

/** Posts each awaited result once, and again only if a cloud prize or a correction changes it. */
export async function postResultAlerts(services: Dependencies): Promise<void> {
  const { adapters, i18n, settingsStore } = services;
  const permission = await adapters.notifier.getPermission();
  const isEnabled = permission === 'granted' && settingsStore.getState().drawReminder;
  const baseline = await readBaseline(services);
  const changedSummaries = (await listCurrentSummaries(services)).filter(
    ({ periodId, hasWinningNumbers, wonTwd }) =>
      hasWinningNumbers && periodId in baseline && baseline[periodId] !== wonTwd,
  );
  for (const summary of changedSummaries) {
    if (isEnabled) {
      await adapters.notifier.post(`result:${summary.periodId}`, buildResultText(i18n, summary));
    }
    baseline[summary.periodId] = summary.wonTwd;
    await writeBaseline(services, baseline);
  }
}
