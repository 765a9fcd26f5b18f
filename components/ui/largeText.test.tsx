import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow, ScreenHeader, Text } from '.';

beforeAll(() => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
});

it('does not truncate the title of a row', () => {
  render(<ListRow title="Maximiliana Featherstonehaugh" />);

  expect(screen.getByText('Maximiliana Featherstonehaugh')).not.toHaveProp('numberOfLines', 3);
});

it('keeps the badge and the trailing content of a row', () => {
  render(<ListRow title="Rose" badge="Tomorrow" trailing={<Text>Connect</Text>} />);

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Connect')).toBeOnTheScreen();
});

it('limits the scale of a title so that its longest word fits on a line', async () => {
  render(<ScreenHeader title="Участники" action={<Text>+</Text>} />);

  const heading = await screen.findByRole('heading');
  expect(heading.props.maxFontSizeMultiplier).toBeCloseTo(1.42, 2);
});
