/** A system permission whose prompt is answered by `isAllowed`. */
export class FakePermission {
  isAllowed = true;
  requestCount = 0;

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestPermission(): Promise<boolean> {
    this.requestCount += 1;
    return this.isAllowed;
  }
}
