import type { Phone } from './phone';

const FONT_SCALE = 1.5;

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text as React Native does, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale: number): void {
  function getScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function updateScales(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[class*="text-"]')) {
      element.style.setProperty('--font-scale', String(getScale(element)));
    }
  }

  const theme = getComputedStyle(document.documentElement);
  const declarations = ['xs', 'sm', 'md', 'base', 'lg', 'xl', '2xl', '3xl', '5xl']
    .flatMap((size) => [`--text-${size}`, `--text-${size}--line-height`])
    .map((name) => `${name}: calc(${theme.getPropertyValue(name)} * var(--font-scale, 1));`);
  document.head.appendChild(document.createElement('style')).textContent = `
    body * { ${declarations.join('')} }
    input, textarea { font-size: var(--text-base) !important }`;

  updateScales();
  new MutationObserver(updateScales).observe(document.body, {
    attributeFilter: ['class'],
    childList: true,
    subtree: true,
  });
}

/** Restarts the app with text at 150%. react-native-web has a constant `fontScale` of 1. */
export async function restartWithLargeText(phone: Phone): Promise<void> {
  await phone.page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, `fontScale:${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
  await phone.restart();
  await phone.page.evaluate(scaleTextElements, FONT_SCALE);
}
