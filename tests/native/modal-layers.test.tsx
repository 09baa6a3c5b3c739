import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, TextInput } from 'react-native';
import { showToast } from '@/components/ui/toast.store';
import { TransparentModal } from '@/components/ui/transparent-modal';
import { UiProvider } from '@/components/ui/ui-provider';
import { ScreenBoundary } from '@/navigation/components/screen-boundary';
import { documents } from './support/fake-firestore';
import { listOperationInputs } from './support/fake-server';
import { pressButton, renderApp } from './support/render-app';
import { createSampleDocuments } from './support/sample-documents';

const EXPIRED_CONVERSATION_PATH = 'projects/project/conversations/expired';

afterEach(() => void documents.delete(EXPIRED_CONVERSATION_PATH));

/** Throws if two are mounted. */
function getOnlyModal() {
  return screen.UNSAFE_getByType(Modal);
}

/** Asserts the open layers' titles from bottom to top, and that a screen reader reaches only the last. */
function expectLayers(...expectedTitles: string[]) {
  const modal = getOnlyModal();
  const layerViews = modal.findAll(
    ({ type, props }) => type === 'View' && props['aria-label'] && 'aria-hidden' in props,
  );
  expect(layerViews.map(({ props }) => [props['aria-label'], props['aria-hidden']])).toEqual(
    expectedTitles.map((title, index) => [title, index < expectedTitles.length - 1]),
  );
  expect(modal.props.visible).toBe(expectedTitles.length > 0);
}

function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Android delivers its back button to a visible Modal as `onRequestClose`. */
function requestClose() {
  return act(async () => void getOnlyModal().props.onRequestClose());
}

async function openNewCustomerForm() {
  await renderApp('orders');
  await pressButton('طلب جديد');
  await pressButton(/^العميل:/);
  await pressButton('عميل جديد');
  expectLayers('طلب جديد', 'اختر العميل', 'عميل جديد');
}

it('closes only the top layer on back, and a form with its dialog on Discard', async () => {
  await openNewCustomerForm();
  await typeText('الاسم', 'سلمى');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await requestClose();
  expectLayers('طلب جديد', 'اختر العميل', 'عميل جديد', 'تجاهل التغييرات؟');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  await requestClose();
  expect(screen.getByDisplayValue('سلمى')).toBeOnTheScreen();
  await requestClose();
  await pressButton('تجاهل');
  expectLayers('طلب جديد', 'اختر العميل');
  await requestClose();
  await requestClose();
  expectLayers();
});

it('adds a customer from the picker, and never renders the input with its previous text', async () => {
  await openNewCustomerForm();
  const renderedNames = new Set<string>();
  const { render: renderInput } = TextInput.prototype;
  const renderSpy = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    if (this.props['aria-label'] === 'الاسم') renderedNames.add(this.props.value);
    return renderInput.call(this);
  });
  await act(async () => {
    const input = screen.UNSAFE_getAllByType(TextInput).find(({ props }) => props['aria-label'] === 'الاسم')!;
    input.props.onChangeText('سلمى');
    // The real TextInput updates its own state in a change event, and the mock has none.
    input.instance.forceUpdate();
  });
  renderSpy.mockRestore();
  expect([...renderedNames]).toEqual(['سلمى']);

  await pressButton('حفظ');
  await screen.findByRole('button', { name: /^العميل:.*سلمى/ });
  expectLayers('طلب جديد');
});

it('closes both sheets when a template is sent', async () => {
  const [, conversation] = createSampleDocuments('shop').find(([path]) => path.endsWith('/conversation'))!;
  documents.set(EXPIRED_CONVERSATION_PATH, { ...conversation, lastCustomerMessageAt: new Date('2026-03-01') });
  await renderApp('conversation/expired');
  await pressButton('اختيار قالب');
  await pressButton('طلبك جاهز');
  expectLayers('اختيار قالب', 'إرسال قالب');
  await pressButton('إرسال');
  expectLayers();
  expect(listOperationInputs('sendMessage')).toMatchObject([{ template: { name: 'ready' } }]);
});

it('replaces the action menu with a sheet in the same Modal, and shows a toast above it', async () => {
  await renderApp('conversation/conversation');
  await pressButton('خيارات المحادثة');
  const nativeModal = getOnlyModal();
  const menuItem = await within(nativeModal).findByRole('button', { name: 'إنشاء طلب' });
  await act(async () => fireEvent.press(menuItem));
  await screen.findByRole('heading', { name: 'طلب جديد' });
  expectLayers('طلب جديد');
  expect(getOnlyModal().instance).toBe(nativeModal.instance);

  await act(async () => showToast({ message: 'تم النسخ' }));
  expect(screen.getAllByText('تم النسخ')).toHaveLength(1);
  expect(within(nativeModal).getByText('تم النسخ')).toBeOnTheScreen();
});

it("passes an error of a layer's content to the caller's boundary", async () => {
  function FailingContent(): never {
    throw new Error('Rendering failed');
  }
  render(
    <UiProvider>
      <ScreenBoundary>
        <TransparentModal label="Failing layer" onClose={jest.fn()}>
          <FailingContent />
        </TransparentModal>
      </ScreenBoundary>
    </UiProvider>,
  );
  expect(await screen.findByRole('button', { name: 'حاول مرة أخرى' })).toBeOnTheScreen();
  expectLayers();
  jest.mocked(console.error).mockClear();
});
