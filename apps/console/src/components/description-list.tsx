import { Fragment, type ReactNode } from 'react';

interface DescriptionListProps {
  items: { label: string; value: ReactNode }[];
}

export function DescriptionList({ items }: DescriptionListProps): ReactNode {
  return (
    <dl className="grid grid-cols-[fit-content(40%)_minmax(0,1fr)] items-baseline gap-x-6 gap-y-2.5">
      {items.map(({ label, value }, itemIndex) => (
        <Fragment key={itemIndex}>
          <dt className="text-muted-foreground wrap-anywhere">{label}</dt>
          <dd className="wrap-break-word">{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}
