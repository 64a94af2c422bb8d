import type { Location, LocationFix } from '@/adapters/location/Location';
import type { PermissionDecision, PermissionStatus } from '@/adapters/permissionStatus';
import type { Position } from '@/domain/distance';

export interface FakeLocationState {
  permission: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptDecision: PermissionDecision;
  isServiceEnabled: boolean;
  /** Null simulates a device without a signal. */
  position: Position | null;
  isApproximate: boolean;
}

/** Reports a position west of Da'an Forest Park in Taipei until `setState` changes it. */
export class FakeLocation implements Location {
  readonly listeners = new Set<(fix: LocationFix) => void>();
  private state: FakeLocationState = {
    permission: 'granted',
    promptDecision: 'granted',
    isServiceEnabled: true,
    position: { lat: 25.033, lng: 121.529 },
    isApproximate: false,
  };

  setState(patch: Partial<FakeLocationState>): void {
    this.state = { ...this.state, ...patch };
    this.emitFix();
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.state.permission;
  }

  /** As on Android, a refusal leaves the permission undetermined. */
  async requestPermission(): Promise<PermissionDecision> {
    if (this.state.permission === 'undetermined' && this.state.promptDecision === 'granted') {
      this.setState({ permission: 'granted' });
    }
    return this.state.permission === 'granted' ? 'granted' : 'denied';
  }

  async isServiceEnabled(): Promise<boolean> {
    return this.state.isServiceEnabled;
  }

  async subscribeToFixes(listener: (fix: LocationFix) => void): Promise<() => void> {
    this.listeners.add(listener);
    this.emitFix();
    return () => this.listeners.delete(listener);
  }

  private emitFix(): void {
    const { position, isApproximate } = this.state;
    if (position) {
      this.listeners.forEach((listener) => listener({ position, isApproximate }));
    }
  }
}
