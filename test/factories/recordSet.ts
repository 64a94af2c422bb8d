import { EMPTY_RECORD_SET, type RecordSet } from '@/domain/backupDocument';

import { buildCarrier } from './carrier';

export function buildRecordSet(overrides: Partial<RecordSet> = {}): RecordSet {
  return { ...EMPTY_RECORD_SET, ...overrides };
}

/** Builds carriers with the codes `/<codePrefix>0`, `/<codePrefix>1` and so on. */
export function buildCarriers(carrierCount: number, codePrefix: string) {
  return Array.from({ length: carrierCount }, (_, index) =>
    buildCarrier({ code: `/${codePrefix}${index}`, isDefault: index === 0 }),
  );
}
