import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from '@/components/ui/Stepper';

function renderStepper(value) {
  const handlers = { onChange: jest.fn(), onValidityChange: jest.fn() };
  render(<Stepper label="Spread" value={value} min={-30} max={30} step={0.5} {...handlers} />);
  return handlers;
}

function enterText(text) {
  fireEvent(screen.getByLabelText('Spread'), 'focus', { nativeEvent: { target: 1 } });
  fireEvent.changeText(screen.getByLabelText('Spread'), text);
}

it.each([
  ['Increase Spread', -3],
  ['Decrease Spread', -4],
])('applies one step on "%s"', (name, expected) => {
  const { onChange } = renderStepper(-3.5);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each([
  ['Increase Spread', 30],
  ['Decrease Spread', -30],
])('disables "%s" at %d', (name, value) => {
  renderStepper(value);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it.each([
  ['-7.5', -7.5],
  ['−7,5', -7.5],
  ['+3', 3],
  ['-0', 0],
])('accepts the typed text "%s"', (text, expected) => {
  const { onChange } = renderStepper(1);
  enterText(text);
  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each(['31', '2.25', '1e1', '-', ''])('reports the typed text "%s" as invalid', (text) => {
  const { onChange, onValidityChange } = renderStepper(1);
  enterText(text);
  expect(onChange).not.toHaveBeenCalled();
  expect(onValidityChange).toHaveBeenLastCalledWith(false);
});

it('keeps an out-of-range value on screen beside the allowed range', () => {
  renderStepper(1);
  enterText('31');
  fireEvent(screen.getByLabelText('Spread'), 'blur', { nativeEvent: { target: 1 } });
  expect(screen.getByLabelText('Spread')).toHaveDisplayValue('31');
  expect(screen.getByText('Enter a whole or half number from −30 to 30.')).toBeOnTheScreen();
});

it('shows no error while only a sign is typed', () => {
  renderStepper(1);
  enterText('-');
  expect(screen.queryByRole('alert')).toBeNull();
});
