import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

it('sends a late layout event to the handler of the recycled row', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  render(<ListCell onLayout={oldHandler} />);
  const deliverLateEvent = screen.root.props.onLayout;
  screen.rerender(<ListCell onLayout={newHandler} />);

  deliverLateEvent({});

  expect(oldHandler).not.toHaveBeenCalled();
  expect(newHandler).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after the row is removed', () => {
  const onLayout = jest.fn();
  render(<ListCell onLayout={onLayout} />);
  const deliverLateEvent = screen.root.props.onLayout;
  screen.unmount();

  deliverLateEvent({});

  expect(onLayout).not.toHaveBeenCalled();
});
