import { Icon } from '@gaugewalk/ui';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { PromptScrollView } from '../components/prompt-scroll-view';

const VIEWPORT_HEIGHT = 58;

async function renderPrompt(contentHeight: number): Promise<void> {
  render(<PromptScrollView>{null}</PromptScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  await act(async () => fireEvent(scrollView, 'contentSizeChange', 328, contentHeight));
}

test('a prompt with a hidden line shows the scroll icon', async () => {
  await renderPrompt(VIEWPORT_HEIGHT + 30);

  expect(screen.UNSAFE_queryByType(Icon)).not.toBeNull();
});

test('a prompt that overflows only by its line spacing shows no scroll icon', async () => {
  await renderPrompt(VIEWPORT_HEIGHT + 5);

  expect(screen.UNSAFE_queryByType(Icon)).toBeNull();
});
