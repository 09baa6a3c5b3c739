import type { MetaChannelKind } from '@tafaddal/domain';
import type { CustomerContent } from '../../fakes/graph/webhook-sender';

const QUESTION = 'بكم؟';
const AD_TITLE = 'عرض الكنافة النابلسية';
const MESSENGER_AD = { source: 'ADS', type: 'OPEN_THREAD', ads_context_data: { ad_title: AD_TITLE } };

const MESSENGER_SAMPLES = {
  'From an ad': { type: 'raw', fields: { text: QUESTION, referral: MESSENGER_AD } },
  'Open an ad without writing': { type: 'event', fields: { referral: MESSENGER_AD } },
  'About a product': { type: 'raw', fields: { text: QUESTION, referral: { product: { id: '7001' } } } },
} as const;

function createWhatsAppSample(type: string, content: object, fields?: object): CustomerContent {
  return { type: 'raw', fields: { type, [type]: content, ...fields } };
}

export function createButtonTap(messageId: string, button: { text: string; payload: string }): CustomerContent {
  return createWhatsAppSample('button', button, { context: { id: messageId } });
}

/** Messages whose format depends on the provider, by the label of their button. */
export const PROVIDER_SAMPLES = {
  messenger: MESSENGER_SAMPLES,
  instagram: MESSENGER_SAMPLES,
  whatsapp: {
    'From an ad': createWhatsAppSample(
      'text',
      { body: QUESTION },
      { referral: { headline: AD_TITLE, body: 'توصيل مجاني حتى الخميس', source_url: 'https://ads.example/1' } },
    ),
    'About a product': createWhatsAppSample(
      'text',
      { body: QUESTION },
      { context: { referred_product: { product_retailer_id: 'KNAFEH_1KG' } } },
    ),
    Cart: createWhatsAppSample('order', {
      text: 'القطر على جنب',
      product_items: [
        { product_retailer_id: 'KNAFEH_1KG', quantity: 2, item_price: 8, currency: 'JOD' },
        { product_retailer_id: 'BARAZEK', quantity: '3', item_price: '1.125', currency: 'JOD' },
      ],
    }),
    Flow: createWhatsAppSample('interactive', {
      nfm_reply: { response_json: JSON.stringify({ flow_token: 'a1', area: 'عبدون', days: ['الأحد', 'الخميس'] }) },
    }),
  },
} satisfies Record<MetaChannelKind, Record<string, CustomerContent>>;
