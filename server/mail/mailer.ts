import type { Settings } from '../settings';

export interface Attachment {
  filename: string;
  content: Buffer;
}

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments?: Attachment[];
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail for at least one recipient. */
  send(mail: Mail): Promise<{ refusedAny: boolean }>;
}

export function createMailer(settings: Settings): Mailer | undefined {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = settings;
  if (!SMTP_URL) return undefined;
  const from = MAIL_FROM ?? `Waypost <waypost@${new URL(PUBLIC_URL).hostname}>`;
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const { rejected } = await createTransport(SMTP_URL).sendMail({ ...mail, from });
      return { refusedAny: rejected.length > 0 };
    },
  };
}
