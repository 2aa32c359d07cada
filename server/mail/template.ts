import escapeHtml from 'escape-html';

import { colors } from '@/constants/theme';

import type { Mail } from './mailer';

/** Plain text that `renderMail` lays out. `link.path` is a path of the web app, such as `/sites/<id>`. */
export type MailContent = {
  to: string;
  subject: string;
  paragraphs: string[];
  link?: { label: string; path: string };
  footnote?: string;
};

function renderHtml({ subject, paragraphs, link, footnote }: MailContent, publicUrl: string): string {
  const blocks = paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escapeHtml(paragraph)}</p>`);
  if (link) {
    const style = `display:inline-block;padding:12px 20px;border-radius:12px;font-weight:500;text-decoration:none;background:${colors.primary};color:${colors.white}`;
    blocks.push(`<a href="${escapeHtml(publicUrl + link.path)}" style="${style}">${escapeHtml(link.label)}</a>`);
  }
  if (footnote) {
    blocks.push(`<p style="margin:24px 0 0;font-size:13px;color:${colors.muted}">${escapeHtml(footnote)}</p>`);
  }

  return `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:24px 16px;font:16px/1.5 Roboto,Arial,sans-serif;background:${colors.page};color:${colors.ink}">
<div style="max-width:480px;margin:0 auto;padding:28px;border-radius:16px;overflow-wrap:anywhere;background:${colors.card}">
<p style="margin:0 0 20px;font-weight:700;color:${colors.primary}">Frontage</p>
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escapeHtml(subject)}</h1>
${blocks.join('\n')}
</div>
</body>
</html>`;
}

export function renderMail(content: MailContent, publicUrl: string): Mail {
  const { to, subject, paragraphs, link, footnote } = content;
  const textBlocks = [subject, ...paragraphs, link && `${link.label}: ${publicUrl}${link.path}`, footnote];
  return { to, subject, text: textBlocks.filter(Boolean).join('\n\n'), html: renderHtml(content, publicUrl) };
}
