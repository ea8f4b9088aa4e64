import type { SystemLinks } from '../../app/src/domain/deviceAdapters';

export class FakeSystemLinks implements SystemLinks {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
