import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { Select } from '../select';

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

async function openSelect({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  const onChange = jest.fn();
  render(<Select label="Priority" options={OPTIONS} value="low" onChange={onChange} />);
  await act(() => AccessibilityInfo.isScreenReaderEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Priority: Low' }));
  return { onChange };
}

beforeEach(() => {
  // The dropdown renders its list only after it has measured the trigger.
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((callback) => callback(16, 200, 328, 52));
});

describe.each([
  ['without a screen reader', { isScreenReaderEnabled: false }],
  ['with a screen reader', { isScreenReaderEnabled: true }],
])('Select %s', (_title, device) => {
  it('marks the current option as checked when opened', async () => {
    await openSelect(device);

    expect(screen.getByRole('radio', { name: 'Low', checked: true })).toBeTruthy();
  });

  it('calls onChange once with the value of the pressed option', async () => {
    const { onChange } = await openSelect(device);

    fireEvent.press(screen.getByRole('radio', { name: 'High' }));

    expect(onChange.mock.calls).toEqual([['high']]);
  });
});

it('nests no option in another accessibility element with a screen reader', async () => {
  await openSelect({ isScreenReaderEnabled: true });

  const containingElements = screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.accessible &&
      element.props.role !== 'radio' &&
      element.findAllByProps({ role: 'radio' }).length > 0,
  );

  expect(containingElements).toHaveLength(0);
});
