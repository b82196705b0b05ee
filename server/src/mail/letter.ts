import type { Language } from '@tarima/contract';
import { template } from '../pages/template';
import { PAGE_TEXTS } from '../pages/texts';
import type { Mail } from './mailer';

/** What a mail says. Every part is plain text, which the layout escapes. */
export interface Letter {
  readonly subject: string;
  readonly paragraphs: readonly string[];
  /** Shown large, to be typed into the app. */
  readonly code?: string;
  readonly button?: { readonly label: string; readonly url: string };
  /** Small print, such as why the mail came and how to stop it. */
  readonly note?: string;
}

// Mail programs drop style sheets and much of CSS, hence the tables and the inline styles.
const layout = template<Letter & { language: Language; signature: string }>(`<!doctype html>
<html lang="<%= it.language %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.subject %></title>
</head>
<body style="margin:0;background:#f2ece1">
<table role="presentation" width="100%" cellspacing="0" cellpadding="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="max-width:480px;color:#1d1b16;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:0 28px 16px;color:#785900;font-size:22px;font-weight:700">Tarima</td></tr>
<tr><td style="padding:28px 28px 12px;border-radius:24px;background:#fffdf9">
<h1 style="margin:0 0 16px;font-size:24px;line-height:32px;font-weight:600"><%= it.subject %></h1>
<% for (const paragraph of it.paragraphs) { %>
<p style="margin:0 0 16px"><%= paragraph %></p>
<% } %>
<% if (it.code) { %>
<p style="margin:24px 0;padding:20px 0;border-radius:16px;background:#fae8b0;color:#4a3600;font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center"><%= it.code %></p>
<% } %>
<% if (it.button) { %>
<p style="margin:24px 0"><a href="<%= it.button.url %>" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#785900;color:#ffffff;font-weight:600;text-decoration:none"><%= it.button.label %></a></p>
<% } %>
<% if (it.note) { %>
<p style="margin:0 0 16px;color:#4a4739;font-size:14px;line-height:20px"><%= it.note %></p>
<% } %>
</td></tr>
<tr><td style="padding:16px 28px 0;color:#4a4739;font-size:12px"><%= it.signature %></td></tr>
</table>
</td></tr></table>
</body>
</html>`);

export function renderLetter(letter: Letter, language: Language): Omit<Mail, 'to'> {
  const { subject, paragraphs, code, button, note } = letter;
  const signature = `Tarima · ${PAGE_TEXTS[language].tagline}`;
  const blocks = [...paragraphs, code, button && `${button.label}: ${button.url}`, note, signature];
  return {
    subject,
    text: blocks.filter(Boolean).join('\n\n'),
    html: layout({ ...letter, language, signature }),
  };
}
