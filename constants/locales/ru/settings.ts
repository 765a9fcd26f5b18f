import type { settings as english } from '../en/settings';
import type { RussianCatalog } from '../types';

export const settings: RussianCatalog<typeof english> = {
  app: 'Приложение',
  circle: 'Ваш круг',
  circleSettingsHint: 'Приглашение, название, владелец',
  reminders: 'Напоминания',
  language: 'Язык',
  noChannel: {
    title: 'Так можно пропустить день рождения',
    message: 'Напоминания не приходят ни на почту, ни в Telegram.',
    action: 'Включить почту',
  },
  profile: {
    title: 'Ваш профиль',
    setupTitle: 'Добро пожаловать',
    nameLabel: 'Как вас зовут?',
    nameHint: 'Это имя увидят участники ваших кругов.',
    nameRequired: 'Напишите, как вас зовут.',
    countryLabel: 'Где вы живёте?',
    countryHint: 'В ваших новых кругах будут праздники этой страны.',
    countryRequired: 'Выберите страну.',
    timeZoneLabel: 'Часовой пояс',
    timeZoneHint: 'Напоминания приходят в 09:00 по вашему времени.',
    timeZoneRequired: 'Выберите часовой пояс.',
    channelsLabel: 'Как вам напоминать?',
    listsFailed: 'Страны и часовые пояса не загрузились',
  },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из Rowan?',
    message: 'Всё сохранённое останется в ваших кругах.',
    draftWarning: {
      one: 'Пропадёт %{count} недописанная история',
      few: 'Пропадут %{count} недописанные истории',
      many: 'Пропадут %{count} недописанных историй',
    },
    confirmWithDrafts: 'Удалить черновики и выйти',
    confirm: 'Да, выйти',
  },
};
