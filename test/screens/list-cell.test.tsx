import { render, screen } from '@testing-library/react-native';
import { ListCell } from '@/components/ui/list-cell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

/** Returns the view's handler, as the platform holds it while it measures. */
function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('a layout event that arrives after unmounting is dropped', () => {
  const onLayout = jest.fn();
  const dispatchLayout = renderCell(onLayout);
  screen.unmount();
  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event that arrives after recycling goes to the new handler', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  const dispatchLayout = renderCell(oldHandler);
  screen.rerender(<ListCell testID="cell" onLayout={newHandler} />);
  dispatchLayout(LAYOUT_EVENT);

  expect(oldHandler).not.toHaveBeenCalled();
  expect(newHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});
