import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/test-support';

import { OpenLinkScreen } from './OpenLinkScreen';

it('opens the path in the circle', async () => {
  const { getUrl } = renderScreen(<OpenLinkScreen circleId="circle-1" path="/date/event-1" />);

  await waitFor(() => expect(getUrl()).toBe('/date/event-1'));
});

it.each(['https://example.com', '//example.com'])('opens Home instead of %s', async (path) => {
  const { getUrl } = renderScreen(<OpenLinkScreen circleId="circle-1" path={path} />);

  await waitFor(() => expect(getUrl()).toBe('/'));
});

it('explains a circle that the user is not a member of', async () => {
  renderScreen(<OpenLinkScreen circleId="circle-2" path="/dates" />);

  expect(await screen.findByText('This circle isn’t here')).toBeOnTheScreen();
});
