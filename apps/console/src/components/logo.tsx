import type { ReactNode } from 'react';

export function Logo({ className }: { className: string }): ReactNode {
  return <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" className={className} />;
}
