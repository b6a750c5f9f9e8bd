import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';

interface SectionTitleProps {
  title: string;
  className?: string;
}

export function SectionTitle({ title, className }: SectionTitleProps): ReactNode {
  return (
    <View className={cn('flex-row px-1 pt-2', className)}>
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
    </View>
  );
}

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** The background, corners and divider of one row of a group. Use it in a virtualized list. */
export function ListCell({ isFirst, isLast, className, children }: ListCellProps): ReactNode {
  return (
    <View
      className={cn(
        'overflow-hidden bg-card',
        isFirst ? 'rounded-t-2xl' : 'border-t border-muted',
        isLast && 'rounded-b-2xl',
        className,
      )}
    >
      {children}
    </View>
  );
}

interface ListGroupProps {
  title?: string;
  className?: string;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function ListGroup({ title, className, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={className}>
      {title ? <SectionTitle title={title} className="pb-3" /> : null}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}
