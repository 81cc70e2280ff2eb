import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends ListRowProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

const indicatorIcons = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function OptionRow({ role = 'radio', isSelected, ...props }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={indicatorIcons[role][isSelected ? 'selected' : 'unselected']}
          size={22}
          tone={isSelected ? 'primary' : 'subtle'}
        />
      }
      {...props}
    />
  );
}
