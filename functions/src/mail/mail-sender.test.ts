import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import * as logger from 'firebase-functions/logger';
import { createSmtpSender } from './mail-sender';

jest.mock('firebase-functions/logger');

const MAIL = {
  to: 'maya@brightwell.example',
  subject: 'Invite',
  text: 'Code',
  html: 'Code',
};

async function sendThrough(
  handleConnection: (socket: Socket) => void,
): Promise<boolean> {
  const smtpServer = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  const { port } = smtpServer.address() as AddressInfo;
  const sendMail = createSmtpSender({
    url: `smtp://127.0.0.1:${port}`,
    from: 'invites@dayrounds.example',
  });
  return sendMail(MAIL).finally(() => smtpServer.close());
}

test('a dropped connection reports failure', async () => {
  expect(await sendThrough(socket => socket.destroy())).toBe(false);
});

test('a server that never answers times out', async () => {
  expect(await sendThrough(socket => socket.resume())).toBe(false);
  expect(logger.warn).toHaveBeenLastCalledWith('SMTP delivery failed', {
    code: 'ETIMEDOUT',
  });
});

test('a refusal is logged without its text, which can name the recipient', async () => {
  await sendThrough(socket => socket.end(`554 No mail for ${MAIL.to}\r\n`));

  expect(logger.warn).toHaveBeenLastCalledWith('SMTP delivery failed', {
    code: 'EPROTOCOL',
    responseCode: 554,
  });
});
