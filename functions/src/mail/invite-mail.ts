import { formatInviteCode, type Invite } from '../../../domain/schemas/invite';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { Language } from '../../../domain/schemas/primitives';
import type { User } from '../../../domain/schemas/user';
import { INVITE_TEXTS, type InviteText } from './invite-text';
import type { Mail } from './mail-sender';

interface InviteMailInput {
  invite: Pick<Invite, 'code' | 'email' | 'expiresAt'>;
  organisation: Pick<Organisation, 'name' | 'timeZone'>;
  inviter: Pick<User, 'name'>;
  language: Language;
}

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderPlainText(text: InviteText, code: string): string {
  return [
    text.introduction,
    `${text.codeLabel}: ${code}\n${text.validity}`,
    text.steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    text.privacy,
    text.footer,
  ].join('\n\n');
}

// Mail clients need tables and inline styles.
function renderHtml(
  text: InviteText,
  code: string,
  language: Language,
): string {
  const steps = text.steps
    .map(step => `<li style="margin-bottom:6px">${escapeHtml(step)}</li>`)
    .join('');
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(text.subject)}</title>
</head>
<body style="margin:0;background:#F5F6F5;color:#111111;font:15px/1.5 'Noto Sans',Helvetica,Arial,sans-serif">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;text-align:left">
<tr><td style="padding:20px 24px;background:#000000;border-radius:16px 16px 0 0;color:#FFFFFF;font-size:20px;font-weight:700">Day<span style="color:#62C268">rounds</span></td></tr>
<tr><td style="padding:28px 24px;background:#FFFFFF;border-radius:0 0 16px 16px">
<h1 style="margin:0 0 8px;font-size:22px;line-height:1.3">${escapeHtml(text.subject)}</h1>
<p style="margin:0 0 24px">${escapeHtml(text.introduction)}</p>
<div style="padding:20px 12px;background:#DFF2E0;border-radius:12px;text-align:center">
<div style="color:#256B2C;font-size:13px;font-weight:700">${escapeHtml(text.codeLabel)}</div>
<div style="margin:4px 0;font:700 30px/1.3 Menlo,Consolas,monospace;letter-spacing:3px;white-space:nowrap">${code}</div>
<div style="color:#256B2C;font-size:13px">${escapeHtml(text.validity)}</div>
</div>
<ol style="margin:24px 0 20px;padding-left:22px">${steps}</ol>
<p style="margin:0;padding-top:20px;border-top:1px solid #DDE0DD;color:#5F6360;font-size:13px">${escapeHtml(text.privacy)}</p>
</td></tr>
<tr><td style="padding:16px 24px;color:#5F6360;font-size:12px;text-align:center">${escapeHtml(text.footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function buildInviteMail({
  invite,
  organisation,
  inviter,
  language,
}: InviteMailInput): Mail {
  const text = INVITE_TEXTS[language]({
    organisationName: organisation.name,
    inviterName: inviter.name,
    expiry: new Intl.DateTimeFormat(DATE_LOCALES[language], {
      dateStyle: 'long',
      timeStyle: 'short',
      timeZone: organisation.timeZone,
    }).format(invite.expiresAt),
  });
  const code = formatInviteCode(invite.code);
  return {
    to: invite.email,
    subject: text.subject,
    text: renderPlainText(text, code),
    html: renderHtml(text, code, language),
  };
}
