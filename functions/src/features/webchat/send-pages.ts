import { createColorStyleSheet, isWithinBusinessHours, type Locale } from '@tafaddal/domain';
import { renderChatPage, renderUnavailablePage, type Bundle, type Business } from '@tafaddal/webchat';
import type { Response } from 'express';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getChannelRef, type ChannelKey } from '@server/shared/channel-routes';

const WIDGET_CACHE_SECONDS = 600;

/** Cloud Functions does not compress responses. */
function sendCompressed(response: Response, body: string): void {
  response.vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipSync(body));
  else response.send(body);
}

function createHashSource(code: string): string {
  return `'sha256-${createHash('sha256').update(code).digest('base64')}'`;
}

function addColorProperties({ default: bundle }: { default: Bundle }): Bundle {
  return { ...bundle, style: createColorStyleSheet() + bundle.style };
}

async function readBusiness({ db, clock }: Dependencies, channelKey: ChannelKey): Promise<Business | null> {
  const channelRef = getChannelRef(db, channelKey);
  const [project, channel] = await readDocuments([getParentProjectRef(channelRef), channelRef]);
  if (!project || !channel) return null;
  return {
    name: project.name,
    isOpen: isWithinBusinessHours(clock.now(), project),
    hasAssistant: channel.assistantEnabled,
  };
}

/** Any site may frame the page, because the embed code is not tied to a domain. */
export async function sendChatPage(
  dependencies: Dependencies,
  channelKey: ChannelKey | null,
  response: Response,
): Promise<void> {
  const bundle = addColorProperties(await import('@tafaddal/webchat/chat?bundle'));
  const business = channelKey && (await readBusiness(dependencies, channelKey));
  const locale: Locale = response.req.acceptsLanguages('ar', 'en') === 'en' ? 'en' : 'ar';
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${createHashSource(bundle.script)}`,
    `style-src ${createHashSource(bundle.style)}`,
    "connect-src 'self'",
    'img-src blob: data:',
    'media-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  response
    .status(business ? 200 : 404)
    .type('html')
    .vary('Accept-Language')
    .set({ 'Content-Security-Policy': contentSecurityPolicy.join('; '), 'Referrer-Policy': 'no-referrer' });
  sendCompressed(response, business ? renderChatPage(locale, bundle, business) : renderUnavailablePage(locale, bundle));
}

export async function sendWidgetScript(response: Response): Promise<void> {
  const bundle = addColorProperties(await import('@tafaddal/webchat/widget?bundle'));
  response.type('js').set('Cache-Control', `public, max-age=${WIDGET_CACHE_SECONDS}`);
  sendCompressed(response, `{const WIDGET_STYLE=${JSON.stringify(bundle.style)};${bundle.script}}`);
}
