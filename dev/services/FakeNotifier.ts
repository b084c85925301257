import type { Notifier } from '../../app/src/services/Notifier';

export class FakeNotifier implements Notifier {
  async requestPermission() {
    return true;
  }

  async cancelAll() {}
}
