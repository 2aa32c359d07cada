import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string; html: string; receivedAt: string };

export type Mailbox = {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close: () => Promise<void>;
};

export function extractSignInCode(mail: Pick<ReceivedMail, 'subject'>): string | undefined {
  return /sign-in code/i.test(mail.subject) ? /\b\d{6}\b/.exec(mail.subject)?.[0] : undefined;
}

export function getLatestSignInCode(mails: ReceivedMail[], email: string): string {
  const code = mails
    .filter((mail) => mail.to === email)
    .map(extractSignInCode)
    .find(Boolean);
  if (!code) throw new Error(`The mailbox holds no sign-in code for email "${email}"`);
  return code;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { to, subject, text, html: html || '', receivedAt: new Date().toISOString() };
        mails.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mailbox connection failed: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
