import { format } from 'date-fns';
import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import getPort from 'get-port';

import { colors } from '@/constants/theme';

import { extractSignInCode, type Mailbox, type ReceivedMail } from './mailbox';

const PREFERRED_PORT = 8025;
const MAX_VISIBLE_MAIL_COUNT = 100;

const STYLES = `
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; font: 14px/20px Roboto, system-ui, sans-serif; }
  body { background: ${colors.page}; color: ${colors.ink}; }
  a { color: ${colors.accent}; }
  details { margin: 12px 0; border-radius: 12px; background: ${colors.card}; overflow: hidden; }
  summary { display: flex; align-items: center; justify-content: space-between; padding: 16px; cursor: pointer; }
  small { display: block; color: ${colors.muted}; }
  code { font-size: 24px; font-weight: 700; color: ${colors.primary}; user-select: all; }
  iframe { width: 100%; height: 400px; border: 0; }`;

function renderMail(mail: ReceivedMail): string {
  return `<details>
    <summary>
      <span><b>${escapeHtml(mail.subject)}</b><small>${escapeHtml(mail.to)} · ${format(mail.receivedAt, 'HH:mm:ss')}</small></span>
      <code>${extractSignInCode(mail) ?? ''}</code>
    </summary>
    <iframe title="Message" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`<base target="_blank">${mail.html}`)}"></iframe>
  </details>`;
}

function renderPage(mails: ReceivedMail[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Frontage mailbox</title><style>${STYLES}</style>
    <h1>Mailbox</h1><p>Mail sent by the development server, newest first. <a href="/">Refresh</a></p>
    ${mails.slice(0, MAX_VISIBLE_MAIL_COUNT).map(renderMail).join('') || '<p>No mail yet.</p>'}</html>`;
}

/** Serves `mailbox` on loopback only, because its sign-in codes give access to every account. */
export async function startMailboxPage(mailbox: Mailbox): Promise<{ url: string; close: () => Promise<void> }> {
  const server = Fastify({ forceCloseConnections: true });
  server.get('/', (_request, reply) => reply.type('text/html').send(renderPage(mailbox.mails)));
  const url = await server.listen({
    host: '127.0.0.1',
    port: await getPort({ host: '127.0.0.1', port: PREFERRED_PORT }),
  });
  return { url, close: () => server.close() };
}
