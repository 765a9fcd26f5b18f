import { act, render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';
import { ScreenList } from './ScreenList';
import { Text } from './Text';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 66 } } };

function NameList({ names }: { names: string[] }) {
  return (
    <ScreenList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

/** A layout event is queued with the handler that its row had when it was measured. */
function queueLastRowLayoutEvent() {
  const [view] = screen.UNSAFE_getAllByType(ListCell).at(-1)!.children;
  const onLayout = typeof view === 'string' ? undefined : view.props.onLayout;
  return () => onLayout(layoutEvent);
}

it.each([
  ['removed', ['Anna']],
  ['moved', ['Rose']],
  ['removed with all the others', []],
])('survives a late layout event of a row that a search has %s', async (_, matches) => {
  render(<NameList names={['Anna', 'Leo', 'Rose']} />);
  await screen.findByText('Rose');
  const deliverLayoutEvent = queueLastRowLayoutEvent();

  screen.rerender(<NameList names={matches} />);

  expect(() => act(deliverLayoutEvent)).not.toThrow();
});
