import type { SessionStorage } from '@/adapters/sessionStorage/SessionStorage';

export class FakeSessionStorage implements SessionStorage {
  value: string | null = null;
  isLocked = false;

  async readSession() {
    if (this.isLocked) {
      throw new Error('The keychain is locked.');
    }
    return this.value;
  }

  async writeSession(value: string) {
    this.value = value;
  }

  async deleteSession() {
    this.value = null;
  }
}
