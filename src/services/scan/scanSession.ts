import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Haptics } from '@/adapters/haptics/Haptics';
import { getInvoiceKey, type InvoiceDraft } from '@/domain/invoice';
import { buildScannedDraft, parseReceiptBarcode } from '@/domain/receiptBarcode';
import type { SavedScan } from '@/domain/scanResult';
import { createTaskQueue } from '@/domain/taskQueue';
import {
  reloadScans,
  revertScan,
  saveScan,
  type ScanWriteDependencies,
} from '@/services/scan/scanWrites';

/** A code counts as in view until no camera frame has reported it for this long. */
const IN_VIEW_TIMEOUT_MS = 2_000;

/** The visibility key that every decoded invoice refreshes. */
const ANY_INVOICE_KEY = 'anyInvoice';

interface ScanSessionState {
  /** One entry per invoice, the latest last. */
  scans: SavedScan[];
  /** Scans whose write failed, kept for `retryFailedScans`. */
  failedDrafts: InvoiceDraft[];
  hint: 'default' | 'continuation' | 'invalid';
}

interface ScanSession {
  store: StoreApi<ScanSessionState>;
  /** Handles one camera frame. Writes are queued, and complete even after the screen closes. */
  handlePayload(payload: string): void;
  retryFailedScans(): void;
  /** Applies the edits, deletions and claimed marks that other screens have saved. */
  refreshScans(): Promise<void>;
  undoScan(invoiceId: string): Promise<void>;
}

/** A repeat read of a receipt that is in view or on screen keeps the first change, for Undo. */
function mergeScan(scans: SavedScan[], scan: SavedScan, isReceiptInView: boolean): SavedScan[] {
  const earlier = scans.find(({ invoice }) => invoice.id === scan.invoice.id);
  const isRepeatRead = earlier !== undefined && (isReceiptInView || earlier === scans.at(-1));
  const change = isRepeatRead && earlier.change.kind !== 'unchanged' ? earlier.change : scan.change;
  return [...scans.filter((other) => other !== earlier), { ...scan, change }];
}

/** Keeps one draft per invoice, and prefers the QR code's, which has a date, to the Code 39's. */
function addFailedDraft(drafts: InvoiceDraft[], draft: InvoiceDraft): InvoiceDraft[] {
  const others = removeSupersededDraft(drafts, draft);
  const hasKey = others.some((other) => getInvoiceKey(other) === getInvoiceKey(draft));
  return hasKey ? others : [...others, draft];
}

function removeSupersededDraft(drafts: InvoiceDraft[], draft: InvoiceDraft): InvoiceDraft[] {
  return drafts.filter(
    (other) =>
      getInvoiceKey(other) !== getInvoiceKey(draft) || (other.date !== null && draft.date === null),
  );
}

export function createScanSession(
  dependencies: ScanWriteDependencies,
  haptics: Haptics,
): ScanSession {
  const store = createStore<ScanSessionState>(() => ({
    scans: [],
    failedDrafts: [],
    hint: 'default',
  }));
  const enqueueTask = createTaskQueue();
  const lastSeenMsByKey = new Map<string, number>();
  /** Invoices that were undone and have stayed in view. None of their codes saves them again. */
  const undoneKeys = new Set<string>();

  function isInView(key: string): boolean {
    return Date.now() - (lastSeenMsByKey.get(key) ?? -Infinity) < IN_VIEW_TIMEOUT_MS;
  }

  async function saveDraft(draft: InvoiceDraft, isReceiptInView: boolean): Promise<void> {
    try {
      const scan = await saveScan(dependencies, draft);
      store.setState(({ scans, failedDrafts }) => ({
        scans: mergeScan(scans, scan, isReceiptInView),
        failedDrafts: removeSupersededDraft(failedDrafts, draft),
      }));
      if (!isReceiptInView) {
        haptics.notifyTap();
      }
    } catch (error) {
      console.warn(error);
      store.setState(({ failedDrafts }) => ({ failedDrafts: addFailedDraft(failedDrafts, draft) }));
      haptics.notifyWarning();
    }
  }

  function showHint(hint: ScanSessionState['hint']): void {
    if (store.getState().hint !== hint) {
      store.setState({ hint });
    }
  }

  return {
    store,

    handlePayload(payload) {
      const barcode = parseReceiptBarcode(payload);
      if (barcode.kind !== 'invoice') {
        // The other codes on a receipt that was just read need no hint.
        if (!isInView(ANY_INVOICE_KEY)) {
          showHint(barcode.kind);
        }
        return;
      }
      const invoiceKey = getInvoiceKey(barcode);
      const isReceiptInView = isInView(invoiceKey);
      if (!isReceiptInView) {
        undoneKeys.delete(invoiceKey);
      }
      if (!isInView(payload) && !undoneKeys.has(invoiceKey)) {
        void enqueueTask(() => saveDraft(buildScannedDraft(barcode), isReceiptInView));
      }
      [payload, invoiceKey, ANY_INVOICE_KEY].forEach((key) => lastSeenMsByKey.set(key, Date.now()));
      showHint('default');
    },

    retryFailedScans() {
      const { failedDrafts } = store.getState();
      store.setState({ failedDrafts: [] });
      failedDrafts.forEach((draft) => void enqueueTask(() => saveDraft(draft, false)));
    },

    refreshScans: () =>
      enqueueTask(async () => {
        store.setState({ scans: await reloadScans(dependencies, store.getState().scans) });
      }),

    undoScan: (invoiceId) =>
      enqueueTask(async () => {
        const scan = store.getState().scans.find(({ invoice }) => invoice.id === invoiceId);
        if (!scan) {
          return;
        }
        undoneKeys.add(getInvoiceKey(scan.invoice));
        await revertScan(dependencies, scan);
        store.setState(({ scans }) => ({ scans: scans.filter((other) => other !== scan) }));
      }),
  };
}
