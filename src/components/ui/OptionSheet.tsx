import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';

interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Rendered below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ListGroup>
      </View>
      {children}
    </BottomSheet>
  );
}
