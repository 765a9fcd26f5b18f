import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/test-support';

import { NewsletterArchiveScreen } from './NewsletterArchiveScreen';

const ARCHIVE_ROUTE = 'GET /circles/:circleId/newsletters';

function buildSummary(month: string) {
  return { id: month, month, story_count: 2, latest_story_title: 'Pie', has_unplayed_quiz: true };
}

it.each([
  ['en', 'Your first issue comes on 1 February'],
  ['ru', 'Первый выпуск выйдет 1 февраля'],
] as const)('says when the first issue comes, in %s', async (locale, expectedTitle) => {
  renderScreen(<NewsletterArchiveScreen />, { api: { [ARCHIVE_ROUTE]: [] }, user: { locale } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens an earlier issue', async () => {
  const { getUrl } = renderScreen(<NewsletterArchiveScreen />, {
    api: { [ARCHIVE_ROUTE]: [buildSummary('2027-01'), buildSummary('2026-12')] },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'December 2026, 2 stories · Pie' }));

  await waitFor(() => expect(getUrl()).toBe('/newsletter/2026-12'));
});
