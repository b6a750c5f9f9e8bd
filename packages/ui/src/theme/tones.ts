import type { ThemeColor } from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

interface ToneStyle {
  color: ThemeColor;
  softClassName: string;
  solidClassName: string;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: {
    color: 'muted-foreground',
    softClassName: 'bg-muted',
    solidClassName: 'bg-muted-foreground',
  },
  primary: { color: 'primary', softClassName: 'bg-primary-soft', solidClassName: 'bg-primary' },
  success: { color: 'success', softClassName: 'bg-success-soft', solidClassName: 'bg-success' },
  warning: { color: 'warning', softClassName: 'bg-warning-soft', solidClassName: 'bg-warning' },
  danger: { color: 'danger', softClassName: 'bg-danger-soft', solidClassName: 'bg-danger' },
};
