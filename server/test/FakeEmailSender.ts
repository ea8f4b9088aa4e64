export class FakeEmailSender {
  messages = [];
  isFailing = false;

  async send(message) {
    if (this.isFailing) {
      throw new Error('SMTP delivery failed with code ECONNREFUSED');
    }
    this.messages.push(message);
  }
}
