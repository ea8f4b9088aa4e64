import type {
  SmsMessage,
  SmsSender,
} from '../../server/src/gateways/smsSender';

/** Records each text message instead of sending it. */
export class FakeSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];

  constructor(private readonly onSend?: (message: SmsMessage) => void) {}

  async send(message: SmsMessage): Promise<void> {
    this.messages.push(message);
    this.onSend?.(message);
  }
}
