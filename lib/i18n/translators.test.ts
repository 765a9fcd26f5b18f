import { translators } from './translators';

it('translates a key in each locale', () => {
  expect(translators.en('common.save')).toBe('Save');
  expect(translators.ru('common.save')).toBe('Сохранить');
});
