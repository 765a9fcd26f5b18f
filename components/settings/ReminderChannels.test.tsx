import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApiFailure, offlineFailure, renderScreen, testUser } from '@/test-support';
import { createFakePushGateway } from '@/test-support/fakes/pushGateway';

import { ReminderChannels } from './ReminderChannels';

const TELEGRAM_URL = 'https://t.me/rowan-fake-bot?start=token';

function pressSwitch(name: RegExp) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('e-mail switches', () => {
  it.each([
    [/^By e-mail,/, { email_on: false }],
    [/^Monthly newsletter/, { newsletter_on: false }],
  ])('saves only the field of %s', async (name, expectedBody) => {
    const { api } = renderScreen(<ReminderChannels />, {
      api: { 'PATCH /me': ({ body }) => ({ ...testUser, ...body }) },
    });

    pressSwitch(name);

    await waitFor(() => expect(api.getRequests('PATCH /me')[0].body).toEqual(expectedBody));
    await waitFor(() => expect(screen.getByRole('switch', { name })).not.toBeChecked());
  });

  it('moves the switch back when saving fails offline', async () => {
    renderScreen(<ReminderChannels />, { api: { 'PATCH /me': offlineFailure } });

    pressSwitch(/^By e-mail,/);

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch', { name: /^By e-mail,/ })).toBeChecked());
  });
});

describe('Telegram', () => {
  it('is not offered when the server has no bot', async () => {
    renderScreen(<ReminderChannels />, { user: { is_telegram_available: false } });

    expect(await screen.findByText('By e-mail')).toBeOnTheScreen();
    expect(screen.queryByText('Telegram')).not.toBeOnTheScreen();
  });

  it('opens the bot and shows the connection once the server has it', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { api } = renderScreen(<ReminderChannels />, {
      api: { 'POST /me/telegram-link': { url: TELEGRAM_URL } },
    });

    pressButton('Connect Telegram');
    await screen.findByText('Press Start in Telegram');
    api.setRoutes({ 'GET /me': { ...testUser, is_telegram_connected: true } });
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(openUrl).toHaveBeenCalledWith(TELEGRAM_URL);
    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('explains an outage', async () => {
    renderScreen(<ReminderChannels />, {
      api: { 'POST /me/telegram-link': createApiFailure(503, 'telegram_unavailable') },
    });

    pressButton('Connect Telegram');

    expect(await screen.findByText(/Telegram isn’t answering/)).toBeOnTheScreen();
  });

  it('disconnects after confirmation', async () => {
    renderScreen(<ReminderChannels />, {
      user: { is_telegram_connected: true },
      api: { 'DELETE /me/telegram-link': null },
    });

    pressSwitch(/^Telegram/);
    fireEvent.press(await screen.findByRole('button', { name: 'Disconnect' }));

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  });
});

describe('this phone', () => {
  it('asks for permission only when the switch is turned on', async () => {
    const pushGateway = createFakePushGateway();
    renderScreen(<ReminderChannels />, { deviceServices: { pushGateway } });
    await screen.findByText('As notifications');
    expect(pushGateway.permission).toBe('undetermined');

    pressSwitch(/^On this phone/);

    expect(await screen.findByText('Updates when you open Rowan')).toBeOnTheScreen();
  });

  it('leads to the system settings after a refusal, and recovers on return', async () => {
    const pushGateway = createFakePushGateway();
    pushGateway.promptAnswer = 'denied';
    renderScreen(<ReminderChannels />, { deviceServices: { pushGateway } });

    pressSwitch(/^On this phone/);
    fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));
    pushGateway.permission = 'granted';
    act(() => focusManager.onFocus());

    expect(pushGateway.systemSettingsOpenCount).toBe(1);
    expect(await screen.findByText('Updates when you open Rowan')).toBeOnTheScreen();
  });
});

describe('the test reminder', () => {
  it('reports the result of each channel', async () => {
    const results = [
      { channel: 'email', is_sent: true },
      { channel: 'telegram', is_sent: false },
    ];
    renderScreen(<ReminderChannels />, { api: { 'POST /me/test-reminder': results } });

    pressButton('Send me a test reminder');

    expect(
      await screen.findByText('Sent to your e-mail. We couldn’t reach you on Telegram.'),
    ).toBeOnTheScreen();
  });

  it('asks for a channel when all are off', async () => {
    renderScreen(<ReminderChannels />, { user: { email_on: false } });

    pressButton('Send me a test reminder');

    expect(await screen.findByText(/^First turn on/)).toBeOnTheScreen();
  });
});
