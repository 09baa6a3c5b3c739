import { screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { requests } from './support/fake-server';
import { pressButton, renderApp } from './support/render-app';

/** React Native rejects a string outside Text, which a browser renders. */
function findStringsOutsideText(node: ReactTestRendererNode | ReactTestRendererNode[] | null): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText);
  return !node || node.type === 'Text' ? [] : findStringsOutsideText(node.children);
}

it.each([
  ['conversations', 'shop', ['عمر الخطيب', 'بدي أحكي مع موظف', '9:53 ص', 'بالانتظار']],
  // Without Intl.PluralRules, i18next would choose دقيقة.
  ['waiting', 'shop', ['7 دقائق', 'العميل طلب موظفاً']],
  ['conversation/conversation', 'shop', ['rayhan.example.com', 'مثل هذه الكعكة', 'اليوم', /\+962 7 9123 4567/]],
  ['orders', 'shop', [/12\.750 د\.أ/, /^\u20673\s×\s.كنافة/]],
  ['orders/order', 'shop', ['كنافة', /4\.250 د\.أ/]],
  ['calendar', 'clinic', [/الثلاثاء، 10 مارس/]],
  ['calendar/appointment', 'clinic', [/تنظيف أسنان/, /3:00 م/]],
  ['analytics', 'shop', ['15', /\+50%/, /90\.000 د\.أ/]],
  ['analytics/performance', 'shop', ['ليلى الحوراني', 'دقيقتان']],
  ['settings', 'shop', ['القنوات', 'الفريق']],
  ['settings/profile', 'shop', ['layla@tafaddal.test']],
  ['settings/business', 'shop', ['دينار أردني', /9:00 ص/, 'عيد الفطر']],
  ['settings/catalog', 'shop', ['وربات', /0\.375 د\.أ/]],
  ['settings/faq', 'shop', ['هل يوجد توصيل؟']],
  ['settings/faq/unanswered', 'shop', ['هل تشحنون للعقبة؟', 'نعم، خلال يومين.']],
  ['settings/channels', 'shop', ['واتساب الفرع']],
  ['settings/team', 'shop', [/ليلى الحوراني/]],
  ['ai-consent', 'shop', [/Test AI/]],
] as const)('the deep link tafaddal://%s shows the data of the %s', async (path, projectType, expectedTexts) => {
  await renderApp(path, projectType);
  for (const text of expectedTexts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

it('opens the project switcher on a long press of the Conversations tab', async () => {
  await renderApp('waiting');
  await userEvent.longPress(screen.getByRole('tab', { name: /^المحادثات/ }));
  expect(await screen.findByRole('heading', { name: 'أنشطتك' })).toBeOnTheScreen();
});

it("shows the assistant's answer with its card", async () => {
  await renderApp('assistant');
  await pressButton('اعرض الطلبات الجديدة');
  expect(await screen.findByText('طلب واحد جديد.')).toBeOnTheScreen();
  expect(await screen.findByText(/12\.750 د\.أ/)).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

it("opens Meta's dialog in an auth session, and continues with the ticket that it returns", async () => {
  const returnUrl = 'tafaddal://settings/channels/meta-login';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: `${returnUrl}/abc?platform=native#_=_` });
  await renderApp('settings/channels');
  await pressButton('ربط واتساب');
  await pressButton('المتابعة عبر ميتا');
  expect(await screen.findByText('فرع إربد')).toBeOnTheScreen();
  expect(screen.queryByText('المتابعة عبر ميتا', { includeHiddenElements: true })).toBeNull();
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://meta.test/dialog', returnUrl);
  expect(requests.find(({ url }) => url.endsWith('/completeMetaLogin')).body).toContain('"ticket":"abc"');
});
