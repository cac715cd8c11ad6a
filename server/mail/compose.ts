import { html } from '@waypost/domain/html';
import { inkOn, palette } from '@waypost/domain/palette';
import type { Org } from '@waypost/domain/people';
import type { Mail } from './mailer';

export interface Letter {
  subject: string;
  paragraphs: string[];
  button?: { label: string; url: string };
}

// Mail programs drop style sheets, so every style is inline.
export function composeMail(org: Org, { subject, paragraphs, button }: Letter): Omit<Mail, 'to'> {
  const pageStyle = `padding:24px 16px;background:${palette.page};color:${palette.ink};
    font:16px/1.5 system-ui,Arial,sans-serif`;
  const cardStyle = `max-width:480px;margin:0 auto;padding:24px;border-radius:16px;
    border-top:6px solid ${org.brandColor};background:${palette.card}`;
  const buttonStyle = `display:inline-block;padding:14px 24px;border-radius:12px;font-weight:700;
    background:${org.brandColor};color:${inkOn(org.brandColor)};text-decoration:none`;

  const body = html`<div style="${pageStyle}">
    <div style="${cardStyle}">
      <strong style="color:${palette.mutedInk}">${org.name}</strong>
      <h1 style="font-size:22px">${subject}</h1>
      ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      ${button && html`<a href="${button.url}" style="${buttonStyle}">${button.label}</a>`}
    </div>
    <p style="color:${palette.mutedInk};font-size:13px;text-align:center">Sent by Waypost</p>
  </div>`;
  const lines = button ? [...paragraphs, button.url] : paragraphs;
  return { subject, text: lines.join('\n\n'), html: body.markup };
}
