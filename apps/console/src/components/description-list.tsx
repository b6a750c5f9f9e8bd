import { Fragment, type ReactNode } from 'react';

interface DescriptionListProps {
  items: { label: string; value: ReactNode }[];
}

export function DescriptionList({ items }: DescriptionListProps): ReactNode {
  return (
    <dl className="grid grid-cols-[fit-content(40%)_minmax(0,1fr)] gap-x-6 gap-y-2.5">
      {items.map(({ label, value }) => (
        <Fragment key={label}>
          <dt className="text-muted-foreground wrap-anywhere">{label}</dt>
          <dd className="wrap-break-word">{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}
