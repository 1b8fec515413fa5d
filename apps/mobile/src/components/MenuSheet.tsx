import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  /** A `false` entry is skipped, so an item can be written as `isAllowed && {...}`. */
  items: readonly (MenuItem | false)[];
  onDismiss: () => void;
}

export function MenuSheet({ isVisible, title, items, onDismiss }: MenuSheetProps): ReactNode {
  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <Card>
        {items.map((item) => item && <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />)}
      </Card>
    </BottomSheet>
  );
}
