import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { INBOX_PORT, INBOX_URL, LOCAL_HOST, SMTP_PORT } from '../addresses';
import { renderInboxPage, type MailMessage } from './inbox-page';

/** Accepts any mail, delivers none, and serves it newest first at `/` and `/messages?to=ADDRESS`. */
export async function startInboxServer(): Promise<void> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        messages.unshift({
          from: mail.from?.text ?? '',
          to: envelope.rcptTo.map(recipient => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          receivedAt: Date.now(),
        });
        callback();
      }, callback);
    },
  });
  // A client that drops its connection raises an error, which would otherwise end the process.
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', INBOX_URL);
    const recipient = searchParams.get('to');
    const matches = messages.filter(
      ({ to }) => recipient === null || to.includes(recipient),
    );
    if (pathname === '/messages') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(matches));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderInboxPage(matches));
    }
  });

  await Promise.all([
    once(smtpServer.listen(SMTP_PORT, LOCAL_HOST), 'listening'),
    once(httpServer.listen(INBOX_PORT, LOCAL_HOST), 'listening'),
  ]);
}
