import type { Language } from '../../../domain/schemas/primitives';
import { buildInviteMail } from './invite-mail';

function buildMail(language: Language, name = 'Brightwell') {
  return buildInviteMail({
    invite: {
      code: 'K7MQ4XTD',
      email: 'maya@brightwell.example',
      expiresAt: Date.parse('2024-03-13T23:30:00Z'),
    },
    organisation: { name, timeZone: 'Europe/Madrid' },
    inviter: { name },
    language,
  });
}

test('both parts show the code', () => {
  const { text, html } = buildMail('en');

  expect(text).toContain('K7MQ-4XTD');
  expect(html).toContain('K7MQ-4XTD');
});

test.each([
  ['en', 'Join Brightwell on Dayrounds', '14 March 2024'],
  ['es', 'Únete a Brightwell en Dayrounds', '14 de marzo de 2024'],
] as const)(
  'language %s has its subject, and the expiry in the organisation’s time zone',
  (language, subject, expiry) => {
    expect(buildMail(language)).toMatchObject({
      subject,
      text: expect.stringContaining(expiry),
    });
  },
);

test('markup in a name stays text', () => {
  const { text, html } = buildMail('en', '<img src="x"> & Co');

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; Co');
  expect(text).toContain('<img src="x"> & Co');
});
