// A real SMTP server on loopback that keeps what it receives.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startMailbox() {
  const letters: { to: string; subject: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        letters.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  // A server that is killed in the middle of a letter resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    env: { FLEET_SMTP_URL: `smtp://127.0.0.1:${port}`, FLEET_MAIL_FROM: 'fleet@example.com' },
    lettersTo: (address: string) => letters.filter(({ to }) => to === address),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
