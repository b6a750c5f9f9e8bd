import { mdiDotsHorizontal } from '@mdi/js';
import { clsx } from 'clsx';
import { DropdownMenu } from 'radix-ui';
import { useRef, type ReactNode } from 'react';

import { IconButton } from './button';
import { Icon } from './icon';

export interface MenuItem {
  label: string;
  icon: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onSelect: () => void;
}

export function Menu({ label, items }: { label: string; items: MenuItem[] }): ReactNode {
  const triggerRef = useRef<HTMLButtonElement>(null);

  /** The trigger takes focus first, so that a dialog opened by the item returns focus to it. */
  function selectItem(item: MenuItem): void {
    triggerRef.current?.focus();
    item.onSelect();
  }

  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        <IconButton ref={triggerRef} icon={mdiDotsHorizontal} label={label} />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={4}
          className="bg-card motion-safe:animate-appear z-40 min-w-48 rounded-xl border p-1 shadow-lg outline-none"
        >
          {items.map((item) => (
            <DropdownMenu.Item
              key={item.label}
              disabled={item.disabled}
              onSelect={() => selectItem(item)}
              className={clsx(
                'data-highlighted:bg-muted flex h-10 cursor-pointer items-center gap-2.5 rounded-lg px-3 font-semibold outline-none data-disabled:cursor-default data-disabled:opacity-50',
                item.isDestructive && 'text-danger',
              )}
            >
              <Icon path={item.icon} className="opacity-75" />
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
