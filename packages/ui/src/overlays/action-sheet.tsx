import type { ReactNode } from 'react';
import { ListGroup } from '../layout/list-group';
import { ListRow } from '../layout/list-row';
import type { IconName } from '../primitives/icon';
import { Sheet, type SheetProps } from './sheet';

interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'message' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** Pressing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'primary'}
            titleColor={action.destructive ? 'danger' : undefined}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
