import { createElement, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

export interface MailMessage {
  from: string;
  to: string[];
  subject: string;
  text: string;
  receivedAt: number;
}

/** React escapes the messages, so their text stays text. */
export function renderInboxPage(messages: MailMessage[]): string {
  return `<!doctype html>
<html lang="en">
<title>Dayrounds inbox</title>
<meta name="color-scheme" content="light dark">
<style>
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; font: 15px/1.5 system-ui }
  article { margin: 16px 0; padding: 4px 20px; border-radius: 16px; background: #8882 }
  pre { font: inherit; white-space: pre-wrap }
</style>
<h1>Inbox (${messages.length})</h1>
<p>Mail from the local functions arrives here. Reload to see new messages.</p>
${renderToStaticMarkup(messages.map(renderMessage))}`;
}

function renderMessage(message: MailMessage, key: number): ReactElement {
  const time = new Date(message.receivedAt).toLocaleString('en-GB');
  return createElement(
    'article',
    { key },
    createElement('h2', null, message.subject),
    createElement('small', null, `To ${message.to.join(', ')} · ${time}`),
    createElement('pre', null, message.text),
  );
}
