export const home = {
  greeting: 'Hello, %{name}',
  calendar: 'Dates',
  agenda: {
    title: 'Next 30 days',
    allDates: 'All dates',
    showMore: 'Show %{count} more',
    emptyTitle: 'A quiet month ahead',
    emptyMessage: 'Add a birthday, an anniversary or an event',
  },
  empty: {
    title: 'Whose birthday do you never want to miss?',
    message: 'Add one person, and Rowan reminds everyone in your circle.',
  },
  add: {
    open: 'Add',
    title: 'What shall we add?',
    person: 'A person',
    date: 'A date',
    story: 'A story',
    contactsHint: 'Birthdays from your phone',
    file: 'Import a file',
    fileHint: 'A family tree or a spreadsheet',
    inviteHint: 'Share a link to this circle',
  },
};
