import type { questions as english } from '../en/questions';
import type { RussianCatalog } from '../types';

export const questions: RussianCatalog<typeof english> = {
  title: 'Успеть спросить',
  forYou: 'Вопрос для вас',
  intro: 'Некоторые истории знает только один человек. Расспросите и запишите.',
  whomToAsk: 'Кого расспросить',
  you: 'вы',
  moreQuestions: 'Ещё',
  turnIntoStory: 'Записать',
  share: 'Отправить вопрос',
  shareMessage: 'Очень хочется послушать ваш рассказ. %{question}',
  skipped: 'Вопрос пропущен',
  answeredCount: {
    one: 'Записан %{count} ответ',
    few: 'Записано %{count} ответа',
    many: 'Записано %{count} ответов',
  },
  restoreSkipped: {
    one: 'Вернуть %{count} пропущенный вопрос',
    few: 'Вернуть %{count} пропущенных вопроса',
    many: 'Вернуть %{count} пропущенных вопросов',
  },
  topics: {
    all: 'Все',
    childhood: 'Детство',
    roots: 'Корни',
    home: 'Дом и дорога',
    youth: 'Юность',
    love: 'Любовь и дружба',
    work: 'Работа',
    traditions: 'Традиции',
    history: 'Как жили раньше',
    wisdom: 'О главном',
  },
  noElders: {
    title: 'Чьи истории жалко потерять?',
    message: 'Добавьте человека от 70 лет и укажите год рождения — мы подскажем, о чём спросить.',
    action: 'Добавить человека',
  },
  noQuestions: {
    title: 'Здесь вопросы закончились',
    message: 'Лучший вопрос — ваш собственный. Задайте его и запишите ответ.',
    action: 'Написать историю',
  },
};
