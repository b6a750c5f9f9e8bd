import { useCSSVariable } from 'uniwind';

// Tailwind finds classes by scanning the source, so each name is written out in full.
export const TEXT_COLOR_CLASSES = {
  background: 'text-background',
  card: 'text-card',
  muted: 'text-muted',
  border: 'text-border',
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  'primary-soft': 'text-primary-soft',
  danger: 'text-danger',
  'danger-soft': 'text-danger-soft',
  warning: 'text-warning',
  'warning-soft': 'text-warning-soft',
  success: 'text-success',
  'success-soft': 'text-success-soft',
};

export type ThemeColor = keyof typeof TEXT_COLOR_CLASSES;

const COLOR_NAMES = Object.keys(TEXT_COLOR_CLASSES);
const COLOR_VARIABLES = COLOR_NAMES.map((name) => `--color-${name}`);

/** Returns the colour's value in the current theme, for props that take no class name. */
export function useThemeColor(name: ThemeColor): string {
  return useCSSVariable(`--color-${name}`) as string;
}

export function useThemeColors(): Record<ThemeColor, string> {
  const values = useCSSVariable(COLOR_VARIABLES);
  const entries = COLOR_NAMES.map((name, index) => [name, values[index]]);
  return Object.fromEntries(entries) as Record<ThemeColor, string>;
}
