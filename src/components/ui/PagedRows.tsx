import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const PAGE_SIZE = 25;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  children: (visibleItems: Item[]) => ReactElement | ReactElement[];
}

/** Renders the start of a list of any length, and more of it on request. */
export function PagedRows<Item>({ items, children }: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
