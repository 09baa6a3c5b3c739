import { MINUTE_MS, PERMISSIONS, type ProjectType } from '@tafaddal/domain';
import { FUNCTIONS_URL, USER_ID } from './fake-server';

export const PHOTO_URL = `${FUNCTIONS_URL}/attachments/project/conversation/photo`;

/** One owner's project, by document path. Its one customer has waited for 7 minutes. */
export function createSampleDocuments(type: ProjectType) {
  const projectId = 'project';
  const createdAt = new Date(Date.now() - 7 * MINUTE_MS);
  const email = 'layla@tafaddal.test';
  const displayName = 'ليلى الحوراني';
  const consent = { aiConsentAt: createdAt, aiDisclosureId: 'disclosure' };
  const customer = { customerId: 'customer', customerName: 'عمر الخطيب', customerPhone: '+962791234567' };
  const message = {
    conversationId: 'conversation',
    sender: 'customer',
    contentType: 'text',
    attachments: [],
    location: null,
    sentAt: createdAt,
    deliveryState: 'seen',
    sourceFaqIds: [],
  };

  const projectDocuments = {
    [`members/${USER_ID}`]: {
      ...consent,
      userId: USER_ID,
      role: 'owner',
      status: 'active',
      invitedEmail: email,
      permissions: PERMISSIONS,
      inboxScope: 'all',
    },
    [`staff/${USER_ID}`]: { displayName, hasAccount: true, active: true, assignable: true, bookable: true },
    'channels/channel': {
      kind: 'whatsapp',
      name: 'واتساب الفرع',
      externalId: '1001',
      connected: true,
      assistantEnabled: true,
      lastError: null,
      firstEventAt: createdAt,
    },
    'customers/customer': {
      name: customer.customerName,
      phone: customer.customerPhone,
      channelIds: ['channel'],
      firstSeenAt: createdAt,
    },
    'conversations/conversation': {
      ...customer,
      channelId: 'channel',
      channelKind: 'whatsapp',
      status: 'waiting',
      waitingSince: createdAt,
      handoverReason: 'customer_request',
      unreadCount: 2,
      inboundSequence: 2,
      answeredSequence: 0,
      lastMessageAt: createdAt,
      lastCustomerMessageAt: createdAt,
      lastPreview: 'بدي أحكي مع موظف',
    },
    'conversations/conversation/messages/reply': {
      ...message,
      sender: 'assistant',
      text: 'القائمة على rayhan.example.com',
    },
    'conversations/conversation/messages/photo': {
      ...message,
      contentType: 'image',
      inboundSequence: 2,
      text: 'مثل هذه الكعكة',
      attachments: [{ id: 'photo', url: PHOTO_URL, mime: 'image/jpeg', fileName: null, state: 'stored' }],
    },
    'catalogItems/item': { name: 'وربات', price: 0.375, unit: 'حبة', available: true },
    'faqEntries/entry': { question: 'هل يوجد توصيل؟', answer: 'نعم، داخل عمّان.' },
    'orders/order': {
      ...customer,
      number: 12,
      items: [{ name: 'كنافة', qty: 3, unitPrice: 4.25 }],
      total: 12.75,
      status: 'new',
      notes: '',
    },
    'appointments/appointment': {
      ...customer,
      staffId: USER_ID,
      service: 'تنظيف أسنان',
      start: new Date('2026-03-10T15:00:00+03:00'),
      durationMin: 60,
      status: 'booked',
    },
  };

  return [
    [
      `users/${USER_ID}`,
      { email, displayName, locale: 'ar', lastProjectId: projectId, notificationSettings: { waitAlerts: true } },
    ],
    [
      `projects/${projectId}`,
      {
        ...consent,
        type,
        ownerId: USER_ID,
        name: 'الريحان',
        timezone: 'Asia/Amman',
        currency: 'JOD',
        hours: [{ day: 2, open: '09:00', close: '17:00' }],
        businessInfo: '',
        waitThresholdMin: 10,
        limits: { aiRequestsPerDay: 500, members: 20 },
      },
    ],
    ...Object.entries(projectDocuments).map(
      ([path, data]) => [`projects/${projectId}/${path}`, { projectId, createdAt, ...data }] as const,
    ),
  ] as const;
}
