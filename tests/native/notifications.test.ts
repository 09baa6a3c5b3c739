import { act, screen } from '@testing-library/react-native';
import { addNotificationResponseReceivedListener, scheduleNotificationAsync } from 'expo-notifications';
import { pressButton, renderApp } from './support/render-app';

it("shows a local test notification, and opens a tapped notification's conversation", async () => {
  await renderApp('settings/profile');
  await pressButton('تجربة');
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'test',
    content: expect.objectContaining({ title: 'إشعار تجريبي', sound: true }),
    trigger: { channelId: 'audible' },
  });

  const [handleResponse] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall!;
  const data = { projectId: 'project', conversationId: 'conversation' };
  await act(async () => handleResponse({ notification: { request: { content: { data } } } }));
  expect(await screen.findByText('مثل هذه الكعكة')).toBeOnTheScreen();
});
