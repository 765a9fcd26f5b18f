import type { photos as english } from '../en/photos';
import type { RussianCatalog } from '../types';

export const photos: RussianCatalog<typeof english> = {
  label: 'Фотографии',
  add: 'Добавить фото',
  limit: 'В истории может быть до %{limit} фотографий.',
  library: 'Выбрать из галереи',
  camera: 'Сфотографировать',
  cameraHint: 'Можно переснять старый снимок',
  pickFailed: 'Не удалось открыть фото. Попробуйте другое.',
  refused: 'Отмеченное фото не подходит. Уберите его или выберите другое, до 15 МБ.',
  cameraDenied: {
    title: 'Нет доступа к камере',
    message: 'Разрешите доступ к камере в настройках телефона или выберите готовое фото.',
    action: 'Открыть настройки',
  },
  position: '%{number} из %{total}',
  photo: 'Фото %{number} из %{total}',
  remove: 'Убрать фото %{number}',
  previous: 'Предыдущее фото',
  next: 'Следующее фото',
  sending: 'Отправляем фото %{number} из %{total}',
  portrait: {
    add: 'Добавить портрет',
    options: 'Портрет',
    view: 'Посмотреть портрет',
    remove: 'Удалить портрет',
    removeTitle: 'Удалить портрет?',
    removeMessage: 'Он исчезнет у всех участников круга.',
    sending: 'Отправляем портрет',
    saved: 'Портрет сохранён',
    removed: 'Портрет удалён',
  },
  errors: {
    not_an_image: 'Это не фотография, или файл повреждён. Выберите снимок JPEG, PNG или HEIC.',
    photo_too_many_pixels: 'Фото слишком большое. Выберите снимок до 50 мегапикселей.',
    photo_not_stored: 'Не удалось сохранить фото. Попробуйте чуть позже.',
  },
};
