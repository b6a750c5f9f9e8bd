import { PRESSURE_TASK, renderTaskEntry, typeReading } from '../../../../test/render-task-entry';

const mockRenderedNames: string[] = [];

// Jest runs without the React Compiler, so the result does not rely on its memoization.
jest.mock('@gaugewalk/ui', () => {
  const ui = jest.requireActual('@gaugewalk/ui');
  const recordedComponents = ['Screen', 'StackHeader', 'Button', 'RangeBar'].map((name) => [
    name,
    (props: object) => {
      mockRenderedNames.push(name);
      return ui[name](props);
    },
  ]);
  return { ...ui, ...Object.fromEntries(recordedComponents) };
});

async function listComponentsRenderedBy(text: string): Promise<string[]> {
  await renderTaskEntry({ tasks: [PRESSURE_TASK], history: ['43', '44.5'] });
  mockRenderedNames.length = 0;
  await typeReading(text);
  return [...mockRenderedNames];
}

describe('a keypad press', () => {
  it('renders the reading card once and not the screen, header or buttons', async () => {
    const renderedNames = await listComponentsRenderedBy('46.5');
    expect(renderedNames).toEqual(['RangeBar', 'RangeBar', 'RangeBar', 'RangeBar']);
  });

  it('does not render the screen when the value leaves the limits', async () => {
    expect(await listComponentsRenderedBy('62')).not.toContain('Screen');
  });
});
