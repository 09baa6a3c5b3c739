import { expect, type Locator, type Page } from '@playwright/test';
import { resources } from '@tafaddal/app/src/resources';
import { createProject } from '@tafaddal/dev/harness/projects';
import { createEmail } from '@tafaddal/dev/harness/users';
import type { StackClient } from '@tafaddal/dev/stack-client';
import { applyProjectWording, type Locale } from '@tafaddal/domain';

const CUSTOMER_NAME = 'عمر الخطيب';
const EMPLOYEE_NAME = 'يزن المصري';
const SHOP_NAME = 'حلويات الريحان';
const CLINIC_NAME = 'عيادة الابتسامة';
const INVITING_PROJECT_NAME = 'مخبز السنابل';
const FAQ_ENTRY = { question: 'هل يوجد توصيل؟', answer: 'نعم، نوصل داخل عمّان.' };
const STAFF_REPLY = 'أهلاً، تفضّل';
const APPOINTMENT_DATE = '2090-03-07';

interface ScreenVisit {
  routeName: keyof typeof resources.en.navigation.titles;
  path: string;
  /** A button that loads the screen's data. */
  buttonName?: string;
  /** Text that shows once the screen's data has loaded. Defaults to the heading with the route's title. */
  expectedText?: string;
  /** Each entry lists the names of the buttons that open a dialog, and then the dialogs inside it. */
  dialogs?: string[][];
}

type Inspect = (label: string) => Promise<void>;

/** Creates a shop and a clinic of one owner, with data for every screen. */
export async function createSampleProjects(stack: StackClient, locale: Locale) {
  const clinic = await createProject(stack, { owner: { locale }, type: 'clinic', name: CLINIC_NAME });
  const { owner } = clinic;
  const patient = await owner.call('saveCustomer', {
    customerId: 'patient',
    name: CUSTOMER_NAME,
    phone: '+962791234567',
    note: 'حساسية من البنسلين',
  });
  const slot = { staffId: owner.userId, start: `${APPOINTMENT_DATE}T07:00:00Z`, durationMin: 60 };
  await owner.call('saveAppointment', { ...patient, ...slot, service: 'تنظيف أسنان' });

  const shop = await createProject(stack, { owner, name: SHOP_NAME, aiConsent: true, faq: [FAQ_ENTRY] });
  const channel = await shop.connectChannel('whatsapp');
  const customer = await channel.createCustomer({ name: CUSTOMER_NAME });
  await customer.sendMessage(FAQ_ENTRY.question);
  await expect.poll(customer.listReplies).toHaveLength(1);
  const [conversation] = (await shop.ref.collection('conversations').get()).docs;
  const ids = { conversationId: conversation.id, customerId: conversation.get('customerId') };
  await owner.call('sendMessage', { conversationId: conversation.id, messageId: 'reply', text: STAFF_REPLY });
  await Promise.all([
    ...(['photo', 'voice'] as const).map((type) => customer.sendMessage({ type })),
    customer.sendMessage({ type: 'location', latitude: 31.95, longitude: 35.91 }),
    channel.createCustomer({ name: 'Lina Haddad' }).then(({ sendMessage }) => sendMessage('بدي أحكي مع موظف')),
    owner.call('saveOrder', { ...ids, items: [{ name: 'كنافة', qty: 2, unitPrice: 4.5 }], notes: '', status: 'new' }),
    owner.call('saveCatalogItem', { name: 'بقلاوة', price: 14, unit: 'كيلو' }),
    owner.call('inviteMember', { email: createEmail(), permissions: ['inbox'] }),
    createProject(stack, { name: INVITING_PROJECT_NAME }).then((project) =>
      project.owner.call('inviteMember', { email: owner.email, permissions: ['inbox'] }),
    ),
  ]);
  await shop.addEmployee({ displayName: EMPLOYEE_NAME, permissions: ['inbox', 'orders'] });
  return { owner, conversationId: conversation.id };
}

export function listScreenVisits(locale: Locale, conversationId: string) {
  const {
    appointments,
    assistant,
    attachments,
    auth,
    catalog,
    common,
    consent,
    conversations,
    customers,
    imports,
    knowledge,
    navigation,
    orders,
    analytics,
    projects,
    savedReplies,
    team,
  } = resources[locale];
  const shop: ScreenVisit[] = [
    { routeName: 'Conversations', path: '/conversations', expectedText: CUSTOMER_NAME },
    { routeName: 'Waiting', path: '/waiting', expectedText: 'Lina Haddad' },
    {
      routeName: 'Conversation',
      path: `/conversation/${conversationId}`,
      expectedText: conversations.attachments.openMap,
      dialogs: [[conversations.actions.menu, conversations.actions.assign]],
    },
    { routeName: 'Customers', path: '/customers', dialogs: [[customers.newCustomer]] },
    {
      routeName: 'Orders',
      path: '/orders',
      expectedText: 'كنافة',
      dialogs: [[orders.newOrder], [CUSTOMER_NAME, orders.edit]],
    },
    {
      routeName: 'Assistant',
      path: '/assistant',
      buttonName: assistant.suggestions.waiting,
      expectedText: 'Lina Haddad',
    },
    { routeName: 'Analytics', path: '/analytics', dialogs: [[analytics.export.action]] },
    { routeName: 'Performance', path: '/analytics/performance' },
    { routeName: 'Settings', path: '/settings' },
    { routeName: 'Profile', path: '/settings/profile', dialogs: [[auth.deletion.action]] },
    {
      routeName: 'BusinessSettings',
      path: '/settings/business',
      dialogs: [[projects.hours.title], [projects.settings.details, projects.fields.timezone]].map(
        ([title, ...names]) => [`${common.actions.edit}: ${title}`, ...names],
      ),
    },
    { routeName: 'BusinessSettings', path: '/settings/business', dialogs: [[projects.exceptions.presets.ramadan]] },
    {
      routeName: 'Catalog',
      path: '/settings/catalog',
      expectedText: 'بقلاوة',
      dialogs: [[catalog.shop.add], [imports.open]],
    },
    { routeName: 'Faq', path: '/settings/faq', expectedText: FAQ_ENTRY.answer, dialogs: [[knowledge.preview.title]] },
    { routeName: 'SavedReplies', path: '/settings/saved-replies', dialogs: [[savedReplies.add]] },
    {
      routeName: 'Channels',
      path: '/settings/channels',
      dialogs: [[common.channelKinds.whatsapp], [common.channelKinds.instagram]],
    },
    { routeName: 'AiSettings', path: '/settings/ai' },
    { routeName: 'AiActivity', path: '/settings/ai/activity' },
    { routeName: 'UnansweredQuestions', path: '/settings/faq/unanswered' },
    { routeName: 'AiConsent', path: '/ai-consent', expectedText: consent.form.project },
    { routeName: 'Team', path: '/settings/team', expectedText: EMPLOYEE_NAME, dialogs: [[team.form.inviteTitle]] },
    { routeName: 'Storage', path: '/settings/storage', expectedText: attachments.oldFiles.title },
    { routeName: 'AuditLog', path: '/settings/audit-log' },
    { routeName: 'Invitations', path: '/invitations', expectedText: INVITING_PROJECT_NAME },
    { routeName: 'CreateProject', path: '/projects/new', expectedText: projects.create.message },
    { routeName: 'NotFound', path: '/no-such-page', expectedText: navigation.notFound.title },
  ];
  const clinic: ScreenVisit[] = [
    { routeName: 'Calendar', path: `/calendar?date=${APPOINTMENT_DATE}&view=week` },
    {
      routeName: 'Calendar',
      path: `/calendar?date=${APPOINTMENT_DATE}&view=day`,
      expectedText: CUSTOMER_NAME,
      dialogs: [[CUSTOMER_NAME], [appointments.newAppointment], [appointments.staff.title]],
    },
    { routeName: 'Customer', path: '/customers/patient', expectedText: customers.merge.action },
  ];
  return { shop, clinic };
}

/** Navigates without a page load, as the browser's history buttons do. */
async function openPath(page: Page, path: string) {
  await page.evaluate((url) => {
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function waitForContent(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Returns the dialog that the button `name` opens. Only the topmost modal has the role. */
async function openDialog(parent: Locator, name: string) {
  const dialog = parent.page().getByRole('dialog');
  const previousLabel = (await dialog.isVisible()) ? await dialog.getAttribute('aria-label') : '';
  await parent.getByRole('button', { name }).first().click();
  await expect(dialog).not.toHaveAttribute('aria-label', previousLabel!);
  await waitForContent(parent.page());
  return dialog;
}

async function closeDialogs(page: Page) {
  await expect(async () => {
    await page.keyboard.press('Escape');
    expect(await page.locator('[aria-modal]').count()).toBe(0);
  }).toPass();
}

async function visitScreen(page: Page, titles: Record<string, string>, visit: ScreenVisit, inspect: Inspect) {
  const { routeName, path, buttonName, expectedText, dialogs = [] } = visit;
  await openPath(page, path);
  if (buttonName) await page.getByRole('button', { name: buttonName }).click();
  const content = expectedText ? page.getByText(expectedText) : page.getByRole('heading', { name: titles[routeName] });
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  await waitForContent(page);
  await expect(page).toHaveTitle(new RegExp(titles[routeName]));
  await inspect(routeName);

  for (const buttonNames of dialogs) {
    let parent = page.locator('#root');
    for (const name of buttonNames) {
      parent = await openDialog(parent, name);
      await inspect(`${routeName}: ${name}`);
    }
    await closeDialogs(page);
  }
}

/** Calls `inspect` on every route and its main dialogs. `page` must show the shop of `createSampleProjects`. */
export async function visitEveryScreen(page: Page, locale: Locale, conversationId: string, inspect: Inspect) {
  const { shop, clinic } = listScreenVisits(locale, conversationId);
  const { titles } = resources[locale].navigation;
  await expect(page.getByRole('tablist')).toBeVisible();
  for (const visit of shop) await visitScreen(page, titles, visit, inspect);

  await openPath(page, '/conversations');
  const switcher = await openDialog(page.locator('#root'), SHOP_NAME);
  await expect(switcher.getByText(CLINIC_NAME)).toBeInViewport();
  await inspect('Project switcher');
  await switcher.getByText(CLINIC_NAME).click();
  await expect(page.getByRole('tab', { name: titles.Calendar })).toBeVisible();
  for (const visit of clinic) await visitScreen(page, applyProjectWording(titles, 'clinic'), visit, inspect);
}
