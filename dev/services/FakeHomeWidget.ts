import type { HomeWidget, WidgetEntry } from '../../app/src/services/HomeWidget';

export class FakeHomeWidget implements HomeWidget {
  entries: readonly WidgetEntry[] = [];
  private readonly pressListeners = new Set<() => void>();

  async update(entries: readonly WidgetEntry[]) {
    this.entries = entries;
  }

  async clear() {
    this.entries = [];
  }

  subscribeToPress(listener: () => void) {
    this.pressListeners.add(listener);
    return () => void this.pressListeners.delete(listener);
  }

  simulatePress() {
    this.pressListeners.forEach((listener) => listener());
  }
}
