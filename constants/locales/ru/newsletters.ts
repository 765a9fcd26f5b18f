import type { newsletters as english } from '../en/newsletters';
import type { RussianCatalog } from '../types';

export const newsletters: RussianCatalog<typeof english> = {
  title: 'Газета',
  nextIssue: 'Следующий выпуск — %{date}',
  nextIssueHint: 'В него войдут истории, написанные в этом месяце.',
  pastIssues: 'Прошлые выпуски',
  latestIssue: 'Свежий выпуск',
  readIssue: 'Читать выпуск',
  storyCount: { one: '%{count} история', few: '%{count} истории', many: '%{count} историй' },
  noStories: 'Без новых историй',
  unplayedQuiz: 'Есть викторина',
  birthdays: 'Именинники',
  stories: 'Новые истории',
  more: 'И ещё %{count}',
  author: 'Автор: %{name}',
  formerMember: 'Бывший участник',
  empty: {
    title: 'Первый выпуск выйдет %{date}',
    message: 'В нём будут именинники месяца, новые истории и небольшая викторина обо всех вас.',
    action: 'Написать историю',
  },
  emptyIssue: {
    title: 'В этом выпуске ничего не осталось',
    message: 'Всё, что в нём было, удалили или сделали личным.',
  },
  notFound: {
    title: 'Такого выпуска здесь нет',
    message: 'Возможно, он вышел в другом вашем круге.',
  },
  quiz: {
    title: 'Викторина',
    progress: 'Вопрос %{number} из %{total}',
    right: 'Верно!',
    wrong: 'Не совсем. Правильный ответ: %{answer}.',
    rightOption: 'правильный ответ',
    wrongOption: 'ваш ответ, неверный',
    score: '%{score} из %{total}',
    perfectScore: 'Вы отлично знаете своих.',
    partialScore: 'Теперь есть о чём поговорить при встрече.',
  },
  errors: {
    quiz_question_withdrawn: 'Этот вопрос устарел, и мы его убрали.',
  },
};
