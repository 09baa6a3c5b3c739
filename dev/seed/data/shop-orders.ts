import type { SampleOrder } from '../sample-business';

const KUNAFA = { name: 'كنافة ناعمة (كيلو)', unitPrice: 8 };
const BAKLAVA = { name: 'بقلاوة بالفستق (كيلو)', unitPrice: 18 };
const BARAZEK = { name: 'علبة برازق', unitPrice: 4.5 };
const MAAMOUL = { name: 'علبة معمول', unitPrice: 5.5 };
const CAKE = { name: 'قالب كيك شوكولاتة', unitPrice: 20 };

/** Oldest first. */
export const SHOP_ORDERS: SampleOrder[] = [
  { customerId: 'tareq', ageMin: 8600, status: 'delivered', items: [{ ...CAKE, qty: 1 }] },
  { customerId: 'al-ofoq', ageMin: 5800, status: 'delivered', items: [{ ...BAKLAVA, qty: 4 }] },
  { customerId: 'maha', ageMin: 3000, status: 'delivered', items: [{ ...KUNAFA, qty: 2 }] },
  { customerId: 'sara', ageMin: 1480, status: 'cancelled', items: [{ ...CAKE, qty: 1 }], notes: 'ألغته بسبب الحساسية' },
  {
    customerId: 'abdulrahman',
    ageMin: 320,
    status: 'preparing',
    items: [{ ...MAAMOUL, qty: 40 }],
    notes: 'طباعة شعار الشركة على العلب',
  },
  {
    customerId: 'abu-khaled',
    ageMin: 95,
    status: 'preparing',
    items: [
      { ...KUNAFA, qty: 5 },
      { ...BAKLAVA, qty: 1 },
      { ...MAAMOUL, qty: 2 },
    ],
    notes: 'يستلم من المحل بعد المغرب',
  },
  { customerId: 'faris', ageMin: 49, status: 'ready', items: [{ ...BAKLAVA, qty: 2 }], notes: 'توصيل إلى أم السماق' },
  { customerId: 'al-ofoq', ageMin: 20, status: 'new', items: [{ ...BARAZEK, qty: 6 }] },
  {
    customerId: 'noor',
    ageMin: 1,
    status: 'new',
    items: [
      { ...KUNAFA, qty: 3 },
      { ...BARAZEK, qty: 1 },
    ],
    notes: 'توصيل إلى خلدا الساعة 6 مساءً',
  },
];
