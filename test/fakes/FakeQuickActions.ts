import type { QuickAction, QuickActions } from '@/adapters/quickActions/QuickActions';

import { FakeLinkPathSource } from './FakeLinkPathSource';

export class FakeQuickActions extends FakeLinkPathSource implements QuickActions {
  actions: QuickAction[] = [];

  async setActions(actions: QuickAction[]) {
    this.actions = actions;
  }
}
