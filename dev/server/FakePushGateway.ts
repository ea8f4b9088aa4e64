import type { PushPayload } from '@featherline/contract/notifications';
import type { PushGateway } from '../../server/src/gateways/pushGateway';

interface RecordedSend {
  token: string;
  payload: PushPayload;
}

/** Records each send, and passes it on so that the device still receives it. */
export class FakePushGateway implements PushGateway {
  readonly sends: RecordedSend[] = [];
  readonly failingTokens = new Set<string>();

  constructor(
    private readonly deliveringGateway: PushGateway,
    private readonly onSend?: (send: RecordedSend) => void,
  ) {}

  register(): Promise<string> {
    return this.deliveringGateway.register();
  }

  async send(token: string, payload: PushPayload): Promise<void> {
    if (this.failingTokens.has(token)) {
      throw new Error('FakePushGateway is set to fail for this token');
    }
    await this.deliveringGateway.send(token, payload);
    this.sends.push({ token, payload });
    this.onSend?.({ token, payload });
  }
}
