import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

export interface CaughtMail extends ParsedMail {
  recipients: string[];
}

/** A real SMTP server that delivers nothing. It refuses addresses that start with "refused". */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused') ? new Error('No such mailbox') : null),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((parsed) => {
        const mail = { ...parsed, recipients };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  smtp.on('error', () => {});
  const { host, stop } = await listenOnLoopback(smtp.server);
  return { url: `smtp://${host}`, mails, stop };
}
