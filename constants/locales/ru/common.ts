import type { common as english } from '../en/common';
import type { RussianCatalog } from '../types';

export const common: RussianCatalog<typeof english> = {
  appName: 'Rowan',
  add: 'Добавить',
  back: 'Назад',
  cancel: 'Отмена',
  close: 'Закрыть',
  continue: 'Продолжить',
  delete: 'Удалить',
  done: 'Готово',
  edit: 'Изменить',
  retry: 'Повторить',
  save: 'Сохранить',
  saved: 'Сохранено',
  skip: 'Пропустить',
  undo: 'Отменить',
};
