import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../button';

describe('Button', () => {
  it('calls onPress when blocked', () => {
    const onPress = jest.fn();
    render(<Button label="Next" blocked onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    render(<Button label="Save note" loading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save note', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
