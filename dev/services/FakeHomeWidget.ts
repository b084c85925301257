import type { HomeWidget } from '../../app/src/services/HomeWidget';

export class FakeHomeWidget implements HomeWidget {
  async clear() {}
}
