import type { relations as english } from '../en/relations';
import type { RussianCatalog } from '../types';

export const relations: RussianCatalog<typeof english> = {
  couple: '%{first} и %{second}',
  roles: {
    mother: 'Мама',
    father: 'Папа',
    partner: 'Муж или жена',
    child: 'Ребёнок',
    sibling: 'Брат или сестра',
    twin: 'Близнец',
  },
  qualifiers: {
    biological: 'Кровное',
    adopted: 'Усыновление',
    step: 'Через брак',
    married: 'В браке',
    unmarried: 'Не в браке',
    divorced: 'В разводе',
  },
  form: {
    title: 'Родственник',
    role: 'Кого добавим?',
    source: 'Кто это?',
    sources: { new: 'Новый человек', existing: 'Из круга' },
    person: 'Кто именно?',
    personRequired: 'Выберите человека.',
    parentQualifier: 'Какое это родство?',
    partnerQualifier: 'Они женаты?',
    secondParent: { parent: 'Кто супруг или супруга?', child: 'Кто второй родитель?' },
    noSecondParent: 'Кто-то другой',
    alsoParentOf: 'Отметьте его или её детей',
    sharedParents: 'Кто из родителей общий?',
    sharedParentRequired: 'Выберите хотя бы одного родителя.',
    placeholderHint: 'Маму и папу можно добавить позже — на древе для них останется место.',
    linkDuplicate: 'Да, связать с этим человеком',
    submit: {
      mother: 'Добавить маму',
      father: 'Добавить папу',
      partner: 'Добавить пару',
      child: 'Добавить ребёнка',
      sibling: 'Добавить брата или сестру',
      twin: 'Добавить близнеца',
    },
    added: 'Древо пополнилось',
  },
  family: {
    title: 'Семья',
    showInTree: 'На древе',
    emptyTitle: 'Добавить родственника',
    emptyMessage: 'Родителей, супругов, детей, братьев и сестёр',
    addAnniversary: 'Добавить годовщину свадьбы',
    theirs: { female: 'её %{label}', male: 'его %{label}', unknown: '%{label}' },
    // «Ваш» cannot precede a compound label such as «муж тёти».
    viewerRole: 'вам — %{label}',
  },
  plainRoles: {
    parent: { female: 'мама', male: 'папа', unknown: 'родитель' },
    stepParent: { female: 'мачеха', male: 'отчим', unknown: 'отчим или мачеха' },
    spouse: { female: 'жена', male: 'муж', unknown: 'супруг или супруга' },
    exSpouse: { female: 'бывшая жена', male: 'бывший муж', unknown: 'бывший супруг или супруга' },
    partner: { female: 'спутница', male: 'спутник', unknown: 'партнёр' },
    sibling: { female: 'сестра', male: 'брат', unknown: 'брат или сестра' },
    child: { female: 'дочь', male: 'сын', unknown: 'ребёнок' },
    stepChild: { female: 'падчерица', male: 'пасынок', unknown: 'пасынок или падчерица' },
  },
  chain: {
    title: 'Как вы связаны',
    yours: { female: 'ваша %{label}', male: 'ваш %{label}', unknown: 'ваш %{label}' },
  },
  edit: {
    open: 'Изменить связь: %{name}',
    areTwins: 'Они близнецы',
    siblingHint:
      'Братья и сёстры связаны через родителей. Чтобы убрать связь, удалите общих родителей у одного из них.',
    notAllowed:
      'Эту связь добавил другой участник. Чтобы изменить её, попросите владельца круга сделать вас редактором.',
    changedMeanwhile: 'Эту связь только что изменили. Теперь вы видите новую версию.',
    remove: 'Убрать связь',
    removeTitle: 'Убрать эту связь?',
    removeMessage: {
      parent: 'Оба человека останутся в круге вместе со своими датами и историями.',
      partner:
        'Оба человека останутся в круге. Их годовщина, если она есть, попадёт в недавно удалённые.',
    },
    removed: 'Связь убрана',
  },
  errors: {
    relation_self_link: 'Нельзя быть родственником самому себе. Выберите другого человека.',
    relation_duplicate: 'Такая связь между ними уже есть.',
    relation_too_many_parents:
      'Кровных родителей может быть только двое. Выберите «Усыновление» или «Через брак» либо сначала уберите одного из родителей.',
    relation_cycle: 'Так человек стал бы собственным предком. Проверьте, кто кому родитель.',
  },
};
