import type { ui as english } from '../en/ui';
import type { RussianCatalog } from '../types';

export const ui: RussianCatalog<typeof english> = {
  choose: 'Выбрать',
  clearSearch: 'Очистить поиск',
  errorTitle: 'Не удалось загрузить',
  filter: 'Фильтр',
  goBack: 'Вернуться',
  loading: 'Загрузка',
  noMatches: 'Ничего не нашлось. Попробуйте написать иначе.',
  notAllowedTitle: 'Это вам недоступно',
  offlineBanner: 'Нет сети · показано сохранённое',
  search: 'Поиск',
  leave: {
    title: 'Выйти без сохранения?',
    message: 'Всё, что вы здесь изменили, пропадёт.',
    confirm: 'Не сохранять',
    cancel: 'Остаться',
  },
  notFound: {
    title: 'Ничего не нашлось',
    message: 'Возможно, запись удалили или у вас нет к ней доступа.',
  },
  offline: {
    title: 'Нет подключения',
    message: 'На телефоне этого пока нет. Загрузим, как только появится интернет.',
  },
  conflict: {
    title: 'Эту запись уже изменили',
    message: 'Пока вы её редактировали, кто-то сохранил новую версию. Ваши правки не пропали.',
    showNewer: 'Открыть новую версию',
    showNewerHint: 'Она заменит то, что вы ввели',
    saveMine: 'Сохранить мою версию',
    saveMineHint: 'Она заменит чужие правки',
  },
  dateValue: {
    day: 'День',
    month: 'Месяц',
    year: 'Год',
    around: 'около %{year}',
    isApproximate: 'Год приблизительный',
    unknownMonth: 'Не знаю месяц',
    hint: 'Укажите, что знаете: можно только год или только день и месяц.',
    problems: {
      missingDayOrYear: 'Добавьте день или год.',
      missingMonth: 'Выберите месяц.',
      invalidYear: 'Введите год полностью, например 1937.',
      invalidDay: 'В этом месяце нет такого дня.',
    },
  },
  relativeDay: {
    today: 'сегодня',
    tomorrow: 'завтра',
    inDays: {
      one: 'через %{count} день',
      few: 'через %{count} дня',
      many: 'через %{count} дней',
    },
  },
};
