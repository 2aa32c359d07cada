import { extractSignInCode } from '@/dev/mailbox/mailbox';
import type { Mail, Mailer } from '@/server/mail/mailer';

export type RecordingMailer = Mailer & {
  /** Returns the mail sent to `email`, oldest first. */
  listMails: (email: string) => Mail[];
  readSignInCode: (email: string) => string;
};

export function createRecordingMailer(): RecordingMailer {
  const mails: Mail[] = [];

  function listMails(email: string): Mail[] {
    return mails.filter((mail) => mail.to === email);
  }

  return {
    listMails,
    async sendMail(mail) {
      mails.push(mail);
    },
    readSignInCode(email) {
      const code = listMails(email)
        .flatMap((mail) => extractSignInCode(mail) ?? [])
        .at(-1);
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
  };
}
