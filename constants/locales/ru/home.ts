import type { home as english } from '../en/home';
import type { RussianCatalog } from '../types';

export const home: RussianCatalog<typeof english> = {
  greeting: 'Здравствуйте, %{name}',
  calendar: 'Даты',
  agenda: {
    title: 'Ближайшие 30\u00a0дней',
    allDates: 'Все даты',
    showMore: 'Показать ещё %{count}',
    emptyTitle: 'Впереди спокойный месяц',
    emptyMessage: 'Добавьте день рождения, годовщину или событие',
  },
  empty: {
    title: 'Чей день рождения нельзя пропустить?',
    message: 'Добавьте одного человека, и Rowan напомнит о нём всему кругу.',
  },
  add: {
    open: 'Добавить',
    title: 'Что добавим?',
    person: 'Человека',
    date: 'Дату',
    story: 'Историю',
    contactsHint: 'Имена и дни рождения из телефона',
    file: 'Загрузить файл',
    fileHint: 'Родословную или таблицу',
    inviteHint: 'Отправить ссылку на этот круг',
  },
};
