import { createTransport } from 'nodemailer';

// Shorter than the app's request timeout, so that the client learns the cause.
const SMTP_TIMEOUT_MS = 10_000;

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

export function createSmtpEmailSender(
  smtpUrl: string,
  from: string,
): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      await transport
        .sendMail({ from, ...message })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must stay out of logs.
          throw new Error(
            `SMTP delivery failed with code ${error.code} and responseCode ${error.responseCode}`,
          );
        });
    },
  };
}
