import type { FastifyReply } from 'fastify';
import { loadTemplate } from '../templates';

const renderLayout = loadTemplate<{ title: string; contentHtml: string }>(
  __dirname,
  'templates/layout.html',
);

/** `contentHtml` is inserted unescaped, so it must be the output of a template. */
export function sendPage(reply: FastifyReply, title: string, contentHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderLayout({ title, contentHtml }));
}
