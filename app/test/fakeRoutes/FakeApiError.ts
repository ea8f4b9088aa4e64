export class FakeApiError extends Error {
  constructor(code, message, details) {
    super(message);
    this.body = { code, message, ...details };
  }
}
