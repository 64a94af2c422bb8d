import type { LinkPathSource } from '@/adapters/LinkPathSource';

export class FakeLinkPathSource implements LinkPathSource {
  private initialPath: string | null = null;
  private readonly listeners = new Set<(path: string) => void>();

  async getInitialPath() {
    const path = this.initialPath;
    this.initialPath = null;
    return path;
  }

  subscribeToPaths(listener: (path: string) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Opens `path` in the running app, or at the next launch when no app is running. */
  openPath(path: string) {
    if (this.listeners.size === 0) {
      this.initialPath = path;
    }
    this.listeners.forEach((listener) => listener(path));
  }
}
