import type { holidays as english } from '../en/holidays';
import type { RussianCatalog } from '../types';

export const holidays: RussianCatalog<typeof english> = {
  title: 'Праздники',
  rowTitle: 'Праздники страны',
  off: 'Не показываются',
  show: 'Показывать праздники',
  showHint: 'Всему кругу, без напоминаний',
  country: 'Страна',
  region: 'Регион',
  regionHint: 'Выберите, чтобы добавить местные праздники',
  wholeCountry: 'Без региона',
  yearTitle: 'В %{year} году',
  previousYear: 'Предыдущий год',
  nextYear: 'Следующий год',
  noCountry: 'Выберите страну, чтобы увидеть её праздники.',
  noData: 'У нас нет праздников этой страны за этот год. Вы можете добавить свои.',
  notTranslated: 'Названия праздников этой страны есть только на английском.',
  addOwn: 'Добавить свой праздник',
  errors: {
    holidays_editor_only: 'Настраивать праздники может владелец круга или редактор.',
  },
};
