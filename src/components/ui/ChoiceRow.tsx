import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  /** Shown in the sheet, below the options. */
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet with the others. */
export function ChoiceRow<Value extends string | null>({
  title,
  icon,
  hint,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={title}
        icon={icon}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        {hint ? (
          <Text variant="secondary" tone="subtle">
            {hint}
          </Text>
        ) : null}
      </OptionSheet>
    </>
  );
}
