import { renderInboxPage } from './inbox-page';

test('shows markup in a message as text', () => {
  const page = renderInboxPage([
    {
      from: 'invites@dayrounds.example',
      to: ['maya@brightwell.example'],
      subject: '<b>Join</b>',
      text: '<script>alert(1)</script>',
      receivedAt: 0,
    },
  ]);

  expect(page).toContain('&lt;b&gt;Join&lt;/b&gt;');
  expect(page).not.toContain('<script>');
});
