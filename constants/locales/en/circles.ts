export const circles = {
  title: 'Your circles',
  emptyTitle: 'It starts with a circle',
  emptyMessage: 'Create your first circle or open an invite link.',
  create: 'Create circle',
  switchLabel: '%{name}, switch circle',
  memberCount: { one: '%{count} member', other: '%{count} members' },
  roles: { owner: 'Owner', editor: 'Editor', contributor: 'Contributor' },
  newTitle: 'New circle',
  nameLabel: 'What is it called?',
  nameRequired: 'Give your circle a name.',
  typeLabel: 'Who is it for?',
  privacyHint: 'Only the people you invite can see it.',
  types: {
    family: {
      title: 'Family',
      description: 'Birthdays, a tree and stories',
      example: 'The Smiths',
    },
    friends: { title: 'Friends', description: 'Dates and shared memories', example: 'Old friends' },
    work: { title: 'Work', description: 'Your colleagues’ big days', example: 'Our team' },
  },
};
