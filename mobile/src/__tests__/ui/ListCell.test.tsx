import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../../components/ListCell';

test('a late layout event reaches only the current handler of a recycled cell', () => {
  const previousHandler = jest.fn();
  const currentHandler = jest.fn();
  render(<ListCell testID="cell" onLayout={previousHandler} />);
  const deliverLateEvent = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  deliverLateEvent({});

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledTimes(1);
});
