import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface EmailCode {
  email: string;
  code: string;
}

export interface MailServer {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Matches the first six-digit number after the blank line that ends the headers. */
const CODE_PATTERN = /\r\n\r\n.*?\b(\d{6})\b/s;

/** Starts an SMTP server on a free loopback port. It reports each code and delivers nothing. */
export async function startMailServer(
  onEmailCode: (emailCode: EmailCode) => void,
): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, session, callback) {
      readText(stream).then((message) => {
        const email = session.envelope.rcptTo[0]?.address;
        const code = CODE_PATTERN.exec(message)?.[1];
        if (email && code) onEmailCode({ email, code });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
