export class FakeAssistant {
  reply = {
    text: 'Hello from the studio',
    intent: 'greeting',
    chips: [{ type: 'book', label: 'Book' }],
    serviceIds: [],
  };
  isFailing = false;

  async answerQuestion() {
    if (this.isFailing) {
      throw new Error('FakeAssistant failed because isFailing is true');
    }
    return this.reply;
  }
}
