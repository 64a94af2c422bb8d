import type { LinkPathSource } from '@/adapters/LinkPathSource';

export interface QuickAction {
  /** The link path that the action opens. */
  path: 'barcode' | 'scan';
  title: string;
}

/** The menu that a long press on the app icon opens. */
export interface QuickActions extends LinkPathSource {
  setActions(actions: QuickAction[]): Promise<void>;
}
