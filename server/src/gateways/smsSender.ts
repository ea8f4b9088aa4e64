const WEBHOOK_TIMEOUT_MS = 10_000;

export interface SmsMessage {
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}

/** Posts each message as JSON to the studio's own SMS gateway. */
export function createWebhookSmsSender(
  webhookUrl: string,
  token?: string,
): SmsSender {
  return {
    async send(message) {
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS webhook responded with status ${response.status}`);
      }
    },
  };
}
