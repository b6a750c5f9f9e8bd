import type { ReactNode } from 'react';

export function TagCode({ code }: { code: string }): ReactNode {
  return (
    <span className="bg-muted font-display inline-flex rounded-md px-2 py-0.5 text-[0.8125rem] font-semibold wrap-anywhere">
      {code}
    </span>
  );
}
