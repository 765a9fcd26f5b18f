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
  tabs: {
    home: 'Главная',
    people: 'Люди',
    tree: 'Древо',
    chronicle: 'Летопись',
    settings: 'Настройки',
  },
  failures: {
    offline: 'Нет подключения. Проверьте интернет и повторите.',
    timeout: 'Ответа слишком долго нет. Попробуйте ещё раз.',
    signedOut: 'Сеанс завершён. Войдите ещё раз.',
    notAllowed: 'В этом круге у вас нет на это прав.',
    notFound: 'Не найдено. Возможно, запись удалили.',
    conflict: 'Кто-то только что изменил эту запись. Проверьте её и повторите.',
    tooLarge: 'Слишком большой размер — отправить не получится.',
    invalid: 'Проверьте, всё ли заполнено верно.',
    invalidField: 'Проверьте это поле.',
    rateLimited: 'Слишком много попыток. Подождите немного.',
    unexpected: 'У нас что-то сломалось. Попробуйте ещё раз.',
  },
  crash: {
    title: 'Что-то пошло не так',
    description: 'Всё, что вы сохранили, на месте. Попробуйте открыть страницу ещё раз.',
  },
  pageNotFound: {
    title: 'Такой страницы нет',
    description: 'Возможно, ссылка устарела или скопирована не целиком.',
    action: 'В начало',
  },
};
