import { describe, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../banner';

describe('Banner', () => {
  it('has the alert role in the danger tone', () => {
    render(<Banner tone="danger" title="Not saved" />);

    expect(screen.getByRole('alert', { name: 'Not saved' })).toBeTruthy();
  });

  it('announces its title and message on mount', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    render(<Banner title="Not saved" message="The phone is full." />);

    expect(announce).toHaveBeenCalledWith('Not saved. The phone is full.');
  });
});
