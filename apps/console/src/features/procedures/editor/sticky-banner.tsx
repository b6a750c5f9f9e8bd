import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '../../../components/banner';

export function StickyBanner(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <div className="sticky top-2 z-10 rounded-xl shadow-md">
      <Banner {...props} />
    </div>
  );
}
