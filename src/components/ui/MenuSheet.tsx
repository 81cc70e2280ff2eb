import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { Action } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export interface MenuAction extends Action {
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps extends Omit<BottomSheetProps, 'children'> {
  /** An action's `onPress` is called after `onClose`, and may open another sheet. */
  actions: readonly MenuAction[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleTone={isDestructive ? 'danger' : 'default'}
            subtitle={description}
            icon={icon}
            iconTone={isDestructive ? 'danger' : 'primary'}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
