import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { EmailMessage } from '../../server/src/gateways/emailSender';

export interface SmtpListener {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that passes each e-mail to `onMessage`. Port 0 takes a free port. */
export async function startSmtpListener(
  onMessage: (message: EmailMessage) => void,
  requestedPort = 0,
): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    greetingDelay: 0,
    onData(stream, session, onDone) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ to: address, subject, text: text.trim() });
        }
        onDone();
      }, onDone);
    },
  });
  smtpServer.on('error', error =>
    console.warn(`SMTP listener: ${error.message}`),
  );
  const socketServer = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(socketServer, 'listening');

  const { port } = socketServer.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
