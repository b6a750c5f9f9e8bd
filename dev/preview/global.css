@import '../../apps/mobile/global.css';

.desktop-frame {
  @apply flex flex-1 items-center justify-center gap-10 bg-muted p-4 font-body text-sm text-foreground;

  & iframe {
    @apply box-content h-[844px] max-h-[calc(100vh-48px)] w-[390px] shrink-0 rounded-[28px] border-8 border-[#05080d] bg-background;
  }

  & section {
    @apply flex max-h-full w-64 flex-col gap-3 overflow-y-auto;
  }

  & h1 {
    @apply font-heading-bold text-xl;
  }

  & p,
  & dt {
    @apply text-muted-foreground;
  }

  & dl {
    @apply rounded-xl bg-card px-3 pb-3;
  }

  & dt {
    @apply pt-2 text-xs;
  }

  & dd {
    @apply font-body-semibold select-all;
  }

  & select {
    @apply mt-1 h-10 w-full rounded-xl border border-border bg-card px-2;
  }
}

.fake-viewfinder {
  @apply absolute inset-0 flex items-center justify-center bg-[#262d37];

  & img {
    @apply size-full object-cover;
  }
}

.fake-viewfinder-lit {
  @apply brightness-125;
}

.fake-tag {
  @apply mb-16 flex w-40 flex-col gap-1 rounded-xl bg-[#e9e4d3] p-3 text-center font-body-semibold text-xs text-[#1b1b1b];

  & select {
    @apply h-12 w-full rounded-lg bg-white px-2 text-sm;
  }
}

/* A phone has no resize handle on a multiline field. */
textarea {
  resize: none;
}
