import { assistantAr } from '@tafaddal/app/src/features/assistant/translations/assistant.ar';
import { assistantEn } from '@tafaddal/app/src/features/assistant/translations/assistant.en';
import { describe, expect, it } from 'vitest';
import { EMPTY_INTENT, parseStaffRequest } from './parse-staff-request';

const TODAY = '2030-01-16';
const TOMORROW = '2030-01-17';
const NOURA = { customerSpellings: expect.arrayContaining([expect.stringMatching(/^(Noura|نورة)$/)]) };

const listSuggestions = (key) => [assistantEn.suggestions[key], assistantAr.suggestions[key]];
const listExamples = (key) => [assistantEn, assistantAr].map(({ examples }) => examples[key].slice(1, -1));

const CASES = {
  shop: [
    [
      { intent: 'list_conversations', conversationStatus: 'waiting' },
      [
        ...listSuggestions('waiting'),
        'how many conversations are waiting',
        'Is anyone waiting?',
        'كم محادثة تنتظر؟',
        'مين مستني؟',
        'المحادثات اللي بالانتظار',
      ],
    ],
    [
      { intent: 'list_conversations', conversationStatus: 'unread' },
      [...listSuggestions('unread'), 'any new messages?'],
    ],
    [{ intent: 'list_conversations', isOwn: true }, ['show my conversations', 'محادثاتي']],
    [
      { intent: 'list_conversations', channelKind: 'whatsapp', date: TODAY },
      ['WhatsApp chats today', 'محادثات الواتساب اليوم'],
    ],
    [{ intent: 'list_conversations', ...NOURA }, ["open Noura's conversation", 'what did Noura say?', 'محادثة نورة']],
    [{ intent: 'list_orders', orderStatus: 'new' }, [...listSuggestions('newOrders'), 'كم طلب جديد عندنا؟']],
    [{ intent: 'list_orders', date: TOMORROW }, ['طلبات الخميس', 'orders due tomorrow']],
    [{ intent: 'list_orders', payment: 'unpaid' }, ['who has not paid?', 'مين ما دفع؟', 'الطلبات غير المدفوعة']],
    [{ intent: 'list_orders', only: 'latest' }, listSuggestions('latestOrder')],
    [{ intent: 'list_orders', only: 'latest', ...NOURA }, ['وش آخر طلب لنورة؟', "Noura's last order"]],
    [{ intent: 'list_orders', orderNumber: 1007 }, ['order #1007', 'is order 1007 ready?', 'وين الطلب رقم ١٠٠٧']],
    [{ intent: 'list_orders', date: '2030-01-13', endDate: '2030-01-19' }, ['orders this week', 'طلبات هذا الأسبوع']],
    [
      { intent: 'find_contact', ...NOURA },
      [...listExamples('contact'), "what is Noura's phone number", 'عايز رقم نورة', "tell me Noura's number"],
    ],
    [{ intent: 'find_contact', customerSpellings: ['علي'] }, ['رقم علي']],
    [{ intent: 'find_contact', customerSpellings: ['[NUMBER_1]'] }, ['whose number is [NUMBER_1]?']],
    [{ intent: 'find_contact', refersToCard: true }, ['what is her number?', 'وش رقمها؟']],
    [
      { intent: 'update_order', orderNumber: 1007, orderStatus: 'ready' },
      [
        ...listExamples('orders'),
        'set 1007 to READY',
        'order 1007 is ready',
        'غيّر حالة الطلب ١٠٠٧ إلى جاهز',
        'move order 1007 to ready',
      ],
    ],
    [{ intent: 'update_order', orderStatus: 'ready', refersToCard: true }, ['خليه جاهز', 'mark it as ready']],
    [{ intent: 'update_order', orderNumber: 1007, orderStatus: 'cancelled' }, ['cancel order 1007', 'ألغي الطلب 1007']],
    [
      { intent: 'update_order', orderStatus: 'delivered', cardPosition: 2 },
      ['mark the second one delivered', 'mark the order delivered\nthe second one'],
    ],
    [
      { intent: 'send_message', ...NOURA, messageText: expect.stringMatching(/^(we are expecting you|نحن بانتظارك)$/) },
      [
        ...listExamples('inbox'),
        'tell Noura that we are expecting you',
        'tell Noura we are expecting you',
        'send we are expecting you to Noura',
        'send a message to Noura saying we are expecting you',
        'message Noura "we are expecting you"',
        'قل لنورة نحن بانتظارك',
        'أرسل رسالة إلى نورة\nنحن بانتظارك',
      ],
    ],
    [
      { intent: 'send_message', refersToCard: true, messageText: 'طلبك جاهز الساعة 6:30' },
      ['رد عليها: طلبك جاهز الساعة 6:30'],
    ],
    [{ intent: 'greeting' }, ['hello', 'السلام عليكم', 'what can you do?']],
    [{ intent: 'unsupported' }, ['what is the weather?', "don't cancel order 1007", 'احذف الطلب 1007']],
  ],
  clinic: [
    [
      { intent: 'list_appointments', date: TODAY },
      [...listSuggestions('todayAppointments'), 'how many appointments do we have today?', 'كم موعد عندنا النهارده'],
    ],
    [{ intent: 'list_appointments', only: 'next' }, [...listSuggestions('nextAppointment'), 'who is next?']],
    [
      { intent: 'list_appointments', date: TOMORROW, staffSpellings: ['رنا'] },
      ['شو مواعيد د. رنا بكرا؟', 'مواعيد الدكتورة رنا يوم الخميس'],
    ],
    [{ intent: 'list_appointments', ...NOURA }, ["when is Noura's appointment?", 'متى موعد نورة؟']],
    [
      { intent: 'create_appointment', ...NOURA, newDate: TOMORROW, newTime: '10:00' },
      [
        ...listExamples('appointments'),
        'book an appointment for Noura on Thursday at 10am',
        'book an appointment with Noura tomorrow at 10',
        'Create an appointment for Noura on 17 January at 10:00',
        'احجز موعد لنورة غداً الساعة ١٠ صباحاً',
        'احجزي لنورة بكرة الساعة عشرة',
      ],
    ],
    [
      { intent: 'create_appointment', ...NOURA, newDate: TOMORROW, newTime: '11:00' },
      ['book Noura\ntomorrow at 11', 'book Noura tomorrow at 10\ntry 11'],
    ],
    [
      {
        intent: 'create_appointment',
        ...NOURA,
        newTime: '14:30',
        newStaffSpellings: ['Rana', 'رنا'],
        service: 'cleaning',
        durationMin: 45,
      },
      ['book Noura a cleaning with Dr Rana at 2:30 pm for 45 minutes'],
    ],
    [
      { intent: 'move_appointment', refersToCard: true, newTime: '16:00' },
      [
        'move it to 4 pm',
        'Move it to 4PM.',
        'move it to 4 p.m.',
        'reschedule it to 16:00',
        'make it 4',
        'can you change it to four?',
        'انقله إلى الساعة ٤ مساءً',
        'خليه الساعة 4 العصر',
        'أجّله للساعة 4',
      ],
    ],
    [{ intent: 'move_appointment', newTime: '16:00' }, ['Move appointment to 4 pm', 'غير الموعد إلى 4 م']],
    [{ intent: 'move_appointment', time: '15:00', newDate: TOMORROW }, ['move the 3 pm appointment to tomorrow']],
    [
      { intent: 'move_appointment', ...NOURA, newDate: TOMORROW, newTime: '16:30' },
      ['أجّل موعد نورة للخميس الساعة 4 ونص', "move Noura's appointment to tomorrow at 4:30"],
    ],
    [{ intent: 'move_appointment', refersToCard: true, shiftMin: 30 }, ['أخّره نص ساعة', 'delay it by 30 minutes']],
    [{ intent: 'move_appointment', refersToCard: true, shiftMin: -60 }, ['move it an hour earlier', 'قدّمه ساعة']],
    [{ intent: 'cancel_appointment', ...NOURA }, ["cancel Noura's appointment", 'ألغي موعد نورة']],
    [{ intent: 'cancel_appointment', refersToCard: true }, ['cancel her appointment', 'ألغي موعدها']],
  ],
};

describe.each(Object.entries(CASES))('in a %s', (businessType, cases) => {
  it.each(cases.flatMap(([expected, messages]) => messages.map((message) => [message, expected])))(
    'parses %j',
    (message, expected) => {
      const content = JSON.stringify({ message, businessType, localTime: `Wednesday ${TODAY} 12:00` });
      expect(parseStaffRequest([{ role: 'user', content }])).toEqual({ ...EMPTY_INTENT, ...expected });
    },
  );
});
