import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useRef } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  items: readonly MenuItem[];
  /** Shown above the items. */
  children?: ReactNode;
  /** Shown below the items. */
  footer?: ReactNode;
}

/** Runs the chosen item after the sheet has closed, so that the item can navigate or open another sheet. */
export function MenuSheet({ items, children, footer, ...sheetProps }: MenuSheetProps) {
  const chosenItemRef = useRef<MenuItem | null>(null);

  function runChosenItem() {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenItem}>
      {children}
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            isDestructive={item.isDestructive}
            disabled={item.disabled}
            onPress={() => {
              chosenItemRef.current = item;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
      {footer}
    </Sheet>
  );
}
