import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Select } from '../select';

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

function openSelect() {
  const onChange = jest.fn();
  render(<Select label="Priority" options={OPTIONS} value="low" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Priority: Low' }));
  return { onChange };
}

describe('Select', () => {
  beforeEach(() => {
    // The dropdown renders its list only after it has measured the trigger.
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementation((callback) => callback(16, 200, 328, 52));
  });

  it('marks the current option as checked when opened', () => {
    openSelect();

    expect(screen.getByRole('radio', { name: 'Low', checked: true })).toBeTruthy();
  });

  it('calls onChange once with the value of the pressed option', () => {
    const { onChange } = openSelect();

    fireEvent.press(screen.getByRole('radio', { name: 'High' }));

    expect(onChange.mock.calls).toEqual([['high']]);
  });
});
