import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButton, renderApp, renderSignedOutApp } from './support/render-app';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('returns from the code to the address', async () => {
  await renderSignedOutApp();
  await act(async () => fireEvent.changeText(screen.getByLabelText('البريد الإلكتروني'), 'layla@tafaddal.test'));
  await pressButton('إرسال الرمز');
  await screen.findByLabelText('رمز الدخول');
  await pressBackButton();
  expect(screen.getByDisplayValue('layla@tafaddal.test')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await renderApp('projects/new');
  const nameField = await screen.findByDisplayValue('');
  await act(async () => fireEvent.changeText(nameField, 'مخبز'));
  await pressBackButton();
  await pressButton('متابعة التعديل');
  expect(nameField).toBeOnTheScreen();

  await pressBackButton();
  await pressButton('تجاهل');
  expect(await screen.findByText('عمر الخطيب')).toBeOnTheScreen();
});
