import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from '@/components/ui/CodeInput';

function enterText(text, props = {}) {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  render(<CodeInput label="Code" value="" {...handlers} {...props} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

it('reports a partial code without completing it', () => {
  const { onChange, onComplete } = enterText('012');
  expect(onChange).toHaveBeenCalledWith('012');
  expect(onComplete).not.toHaveBeenCalled();
});

it('extracts the digits from pasted text', () => {
  expect(enterText('Code: 012 345').onComplete).toHaveBeenCalledWith('012345');
});

it('uppercases an alphanumeric code and removes separators', () => {
  const { onComplete } = enterText(' k7p-m4q ', { characterSet: 'alphanumeric' });
  expect(onComplete).toHaveBeenCalledWith('K7PM4Q');
});

it('replaces existing characters with a whole pasted code', () => {
  expect(enterText('99012345', { value: '99' }).onComplete).toHaveBeenCalledWith('012345');
});

it('ignores a seventh character', () => {
  const { onChange, onComplete } = enterText('0123456', { value: '012345' });
  expect(onChange).not.toHaveBeenCalled();
  expect(onComplete).not.toHaveBeenCalled();
});
