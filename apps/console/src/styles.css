@import 'tailwindcss';
@import '@fontsource/montserrat/600.css';
@import '@fontsource/montserrat/700.css';
@import '@fontsource/source-sans-3/400.css';
@import '@fontsource/source-sans-3/600.css';
@import '@gaugewalk/ui/tokens.css';

@theme {
  --font-sans: 'Source Sans 3', system-ui, sans-serif;
  --font-display: 'Montserrat', system-ui, sans-serif;
  --animate-appear: appear 150ms ease-out;

  @keyframes appear {
    from {
      opacity: 0;
    }
  }
}

@layer base {
  html {
    @apply scheme-light dark:scheme-dark;
  }

  body {
    @apply bg-background text-foreground text-[0.9375rem]/[1.375rem] antialiased print:bg-white;
    print-color-adjust: exact;
  }

  * {
    @apply border-border outline-primary;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }

  button:enabled,
  select:enabled {
    cursor: pointer;
  }

  @page {
    margin: 14mm;
  }
}

@utility link {
  @apply text-primary rounded-sm font-semibold underline-offset-2 hover:underline;
}

@utility field-control {
  @apply border-muted-foreground/50 bg-card text-foreground min-h-10 w-full rounded-xl border px-3 py-2;
  @apply placeholder:text-muted-foreground disabled:bg-muted disabled:text-muted-foreground;
  @apply aria-invalid:border-danger aria-invalid:outline-danger focus-visible:-outline-offset-1;
}
