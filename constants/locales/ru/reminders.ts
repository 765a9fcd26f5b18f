import type { reminders as english } from '../en/reminders';
import type { RussianCatalog } from '../types';

export const reminders: RussianCatalog<typeof english> = {
  email: { title: 'По почте', subtitle: 'В 09:00 по вашему времени' },
  newsletter: { title: 'Ежемесячная газета', subtitle: 'По почте, 1-го числа' },
  telegram: {
    connect: 'Подключить',
    connectLabel: 'Подключить Telegram',
    notConnected: 'Не подключён',
    awaitingStart: 'Нажмите в нём «Старт»',
    connected: 'Подключён',
    disconnect: 'Отключить',
    disconnectTitle: 'Отключить Telegram?',
    disconnectMessage:
      'Напоминания перестанут приходить туда. Подключить его снова можно в любой момент.',
  },
  phone: {
    title: 'На этом телефоне',
    subtitles: {
      off: 'В уведомлениях',
      on: 'Обновляются, когда вы открываете Rowan',
      blocked: 'Нужно ваше разрешение',
    },
    blockedMessage:
      'Телефон не разрешает Rowan показывать уведомления. Включите их в настройках, и напоминания заработают.',
    openSettings: 'Открыть настройки',
    androidChannelName: 'Напоминания',
  },
  test: {
    action: 'Прислать пробное напоминание',
    title: 'Напоминания работают',
    body: 'Настоящие будут приходить в 09:00: за несколько дней и в сам день.',
    noChannel: 'Сначала включите почту, Telegram или уведомления.',
    sent: {
      email: 'Отправили на почту.',
      telegram: 'Отправили в Telegram.',
      phone: 'Отправили на этот телефон.',
    },
    failed: {
      email: 'Не удалось отправить письмо.',
      telegram: 'Не удалось написать вам в Telegram.',
    },
  },
  signedOut: {
    title: 'Войдите, чтобы открыть',
    message: 'Укажите тот адрес, на который пришло письмо от Rowan.',
    action: 'Войти',
  },
  circleNotFound: {
    title: 'Такого круга здесь нет',
    message: 'Возможно, его удалили или вы вошли с адресом, которого нет среди участников.',
    action: 'К моим кругам',
  },
  errors: {
    telegram_not_configured: 'Напоминания в Telegram здесь недоступны.',
    telegram_unavailable: 'Telegram не отвечает. Попробуйте через несколько минут.',
  },
};
