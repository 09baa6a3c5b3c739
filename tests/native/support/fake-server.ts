import type { OperationName } from '@tafaddal/domain';

export const FUNCTIONS_URL = 'https://functions.test';
export const USER_ID = 'owner';

// The padding makes the stored session larger than one SecureStore value.
const claims = { sub: USER_ID, iat: 1, exp: 3601, padding: 'x'.repeat(2000) };
export const ID_TOKEN = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

const comparison = { current: 15, previous: 10, changePercent: 50 };
const metrics = { conversations: 15, newCustomers: 15, assistantResolved: 15, handovers: 15 };

const OPERATION_RESULTS: Partial<Record<OperationName, object>> = {
  verifyCode: { token: 'custom-token' },
  registerDevice: { deviceToken: 'device-token' },
  assistantAsk: { text: 'طلب واحد جديد.', cards: [{ kind: 'order', id: 'order' }] },
  listMessageTemplates: { templates: [{ name: 'ready', language: 'ar', body: 'طلبك جاهز', parameterCount: 0 }] },
  listMetaLoginKinds: { kinds: ['whatsapp'] },
  startMetaLogin: { dialogUrl: 'https://meta.test/dialog' },
  completeMetaLogin: { accounts: [{ externalId: '1', name: 'فرع إربد', phone: '' }] },
  saveCustomer: { customerId: 'new-customer' },
  listInvitations: { invitations: [] },
  listUnansweredQuestions: {
    questions: [
      {
        conversationId: 'conversation',
        messageId: 'message',
        question: 'هل تشحنون للعقبة؟',
        staffReply: 'نعم، خلال يومين.',
        askedAt: '2026-03-09T08:00:00Z',
      },
    ],
    hasMore: false,
  },
  getAiDisclosure: { disclosureId: 'disclosure', providerName: 'Test AI', providerHost: 'ai.test' },
  getAnalytics: {
    ...Object.fromEntries(Object.keys(metrics).map((metric) => [metric, comparison])),
    days: [{ date: '2026-03-10', ...metrics, assistantResolvedWithStaff: 4 }],
  },
  getSales: {
    currencies: [
      {
        currency: 'JOD',
        sales: { current: 90, previous: 100, changePercent: -10 },
        unpaidAmount: 8,
        unpaidOrderCount: 1,
      },
    ],
    bestSellers: [{ name: 'كنافة', unit: 'كيلو', qty: 2.5, orderCount: 2 }],
    isTruncated: false,
  },
  getPerformance: { employees: [{ userId: USER_ID, conversationCount: 4, medianFirstResponseMs: 120_000 }] },
};

const AUTH_RESPONSES: Record<string, object> = {
  'accounts:signInWithCustomToken': { idToken: ID_TOKEN, refreshToken: 'refresh-token', expiresIn: '3600' },
  'accounts:lookup': { users: [{ localId: USER_ID }] },
};

export const requests: { url: string; method?: string; headers?: HeadersInit; body?: BodyInit | null }[] = [];

/** A `fetch` that answers for Firebase Auth and the functions, and records each request. */
export async function fetchFromFakeServer(url: string, request: RequestInit = {}) {
  requests.push({ url, ...request });
  const name = new URL(url).pathname.split('/').at(-1) as OperationName;
  return new Response(JSON.stringify(AUTH_RESPONSES[name] ?? { result: OPERATION_RESULTS[name] ?? {} }));
}

export function listOperationInputs(name: OperationName) {
  return requests.filter(({ url }) => url.endsWith(`/${name}`)).map(({ body }) => JSON.parse(body as string).data);
}
