/* The colours of phone and console. Import this file after Tailwind. */

/* `.light` or `.dark` on an ancestor selects the theme; without either, the system does. */
@custom-variant light {
  &:where(.light, .light *) {
    @slot;
  }

  @media (prefers-color-scheme: light) {
    &:not(:where(.light, .light *, .dark, .dark *)) {
      @slot;
    }
  }
}

@custom-variant dark {
  &:where(.dark, .dark *) {
    @slot;
  }

  @media (prefers-color-scheme: dark) {
    &:not(:where(.light, .light *, .dark, .dark *)) {
      @slot;
    }
  }
}

/* Registers the names, so that Tailwind generates their utilities. */
@theme {
  --color-background: unset;
  --color-card: unset;
  --color-muted: unset;
  --color-border: unset;
  --color-foreground: unset;
  --color-muted-foreground: unset;
  --color-primary: unset;
  --color-primary-foreground: unset;
  --color-primary-soft: unset;
  --color-danger: unset;
  --color-danger-soft: unset;
  --color-warning: unset;
  --color-warning-soft: unset;
  --color-success: unset;
  --color-success-soft: unset;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f2f4f7;
      --color-card: #ffffff;
      --color-muted: #e6eaf0;
      --color-border: #d5dbe4;
      --color-foreground: #111a27;
      --color-muted-foreground: #4e5a6b;
      --color-primary: #1a53c4;
      --color-primary-foreground: #ffffff;
      --color-primary-soft: #e3ebfb;
      --color-danger: #b91c24;
      --color-danger-soft: #fce8e8;
      --color-warning: #8a5200;
      --color-warning-soft: #fdf0d5;
      --color-success: #136b3f;
      --color-success-soft: #dff3e7;
    }

    @variant dark {
      --color-background: #0e131a;
      --color-card: #1a212c;
      --color-muted: #262f3d;
      --color-border: #333e4f;
      --color-foreground: #f3f5f9;
      --color-muted-foreground: #a5b0c0;
      --color-primary: #82abff;
      --color-primary-foreground: #0a1730;
      --color-primary-soft: #1b2c4d;
      --color-danger: #ff8f8a;
      --color-danger-soft: #40191c;
      --color-warning: #f4be5c;
      --color-warning-soft: #3a2b0e;
      --color-success: #6bd69b;
      --color-success-soft: #12321f;
    }
  }
}
