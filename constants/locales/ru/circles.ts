import type { circles as english } from '../en/circles';
import type { RussianCatalog } from '../types';

export const circles: RussianCatalog<typeof english> = {
  title: 'Ваши круги',
  emptyTitle: 'Всё начинается с круга близких',
  emptyMessage: 'Создайте свой первый круг или откройте ссылку-приглашение.',
  create: 'Создать круг',
  switchLabel: '%{name}, сменить круг',
  memberCount: { one: '%{count} участник', few: '%{count} участника', many: '%{count} участников' },
  roles: { owner: 'Владелец', editor: 'Редактор', contributor: 'Автор' },
  newTitle: 'Новый круг',
  nameLabel: 'Как его назовём?',
  nameRequired: 'Придумайте название.',
  typeLabel: 'Для кого он?',
  privacyHint: 'Круг увидят только те, кого вы пригласите.',
  types: {
    family: { title: 'Семья', description: 'Дни рождения, древо и истории', example: 'Орловы' },
    friends: {
      title: 'Друзья',
      description: 'Даты и общие воспоминания',
      example: 'Старые друзья',
    },
    work: { title: 'Работа', description: 'Праздники ваших коллег', example: 'Наш отдел' },
  },
};
