import type { auth as english } from '../en/auth';
import type { RussianCatalog } from '../types';

export const auth: RussianCatalog<typeof english> = {
  tagline: 'Дни рождения, древо и истории вашей семьи — в одном месте.',
  emailLabel: 'Ваша почта',
  emailPlaceholder: 'name@example.com',
  emailInvalid: 'Введите адрес почты, например olga@example.com.',
  sendCode: 'Получить код',
  haveInvite: 'У меня есть приглашение',
  inviteSaved: 'Приглашение сохранено и откроется после входа.',
  codeAlreadySent: 'Мы уже отправили код на адрес %{email}.',
  enterCode: 'Ввести код',
  privacyNote: 'Без рекламы. Только для своих.',
  codeTitle: 'Проверьте почту',
  codeSentTo: 'Мы отправили код из 6 цифр на адрес',
  codeLabel: 'Код из письма',
  codeHint: 'Код действует 10 минут. Если письма нет, загляните в папку «Спам».',
  codeIncomplete: 'Введите все 6 цифр.',
  codeResent: 'Новый код уже в пути.',
  resend: 'Отправить новый код',
  resendIn: 'Новый код можно запросить через %{seconds} с',
  signIn: 'Войти',
  errors: {
    code_wrong: 'Код не подошёл. Проверьте цифры и повторите.',
    code_expired: 'Срок действия кода истёк. Запросите новый.',
    too_many_attempts: 'Слишком много неверных попыток. Запросите новый код.',
    email_rejected: 'Письмо на этот адрес не доходит. Проверьте, нет ли опечатки.',
  },
};
