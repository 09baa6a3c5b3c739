import type { SampleOrder } from '../sample-business';

const BY_KILO = { unit: 'كيلو', soldByWeight: true };
const KUNAFA = { catalogItemId: 'kunafa', name: 'كنافة ناعمة', unitPrice: 8, ...BY_KILO };
const BAKLAVA = { catalogItemId: 'pistachioBaklava', name: 'بقلاوة بالفستق الحلبي', unitPrice: 18, ...BY_KILO };
const BARAZEK = { catalogItemId: 'barazek', name: 'برازق', unitPrice: 4.5, unit: 'علبة', soldByWeight: false };
const MAAMOUL = { name: 'علبة معمول', unitPrice: 5.5 };
const CAKE = { name: 'قالب كيك شوكولاتة', unitPrice: 20 };

/** Oldest first. */
export const SHOP_ORDERS: SampleOrder[] = [
  {
    customerId: 'tareq',
    ageMin: 12_000,
    status: 'delivered',
    items: [
      { ...CAKE, qty: 1 },
      { ...MAAMOUL, qty: 70 },
    ],
    paidAmount: 405,
  },
  { customerId: 'al-ofoq', ageMin: 5800, status: 'delivered', items: [{ ...BAKLAVA, qty: 4 }] },
  { customerId: 'maha', ageMin: 3000, status: 'delivered', items: [{ ...KUNAFA, qty: 2 }], paidAmount: 16 },
  { customerId: 'sara', ageMin: 1480, status: 'cancelled', items: [{ ...CAKE, qty: 1 }], notes: 'ألغته بسبب الحساسية' },
  {
    customerId: 'abdulrahman',
    ageMin: 320,
    status: 'preparing',
    items: [{ ...MAAMOUL, qty: 40 }],
    dueInHours: 24,
    fulfillment: 'pickup',
    paidAmount: 100,
    notes: 'طباعة شعار الشركة على العلب',
  },
  {
    customerId: 'abu-khaled',
    ageMin: 95,
    status: 'preparing',
    items: [
      { ...KUNAFA, qty: 5 },
      { ...BAKLAVA, qty: 0.5 },
      { ...MAAMOUL, qty: 2 },
    ],
    dueInHours: 2,
    fulfillment: 'pickup',
  },
  {
    customerId: 'faris',
    ageMin: 70,
    status: 'ready',
    items: [{ ...BAKLAVA, qty: 2 }],
    dueInHours: 0,
    fulfillment: 'delivery',
    address: 'أم السماق، شارع مكة، عمارة 14',
    paidAmount: 36,
  },
  { customerId: 'al-ofoq', ageMin: 20, status: 'new', items: [{ ...BARAZEK, qty: 6 }] },
  {
    customerId: 'noor',
    ageMin: 1,
    status: 'new',
    items: [
      { ...KUNAFA, qty: 3 },
      { ...BARAZEK, qty: 1 },
    ],
    dueInHours: 3,
    fulfillment: 'delivery',
    address: 'خلدا، قرب دوار السكر',
  },
];
