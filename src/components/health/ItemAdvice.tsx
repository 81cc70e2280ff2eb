import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import type { GuideTopic } from '@/domain/guideTopic';

export function ItemAdvice({ topic }: { topic: GuideTopic }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {(['when', 'why', 'signs'] as const).map((part) => (
        <ListRow
          key={part}
          title={t(`health.guide.advice.${part}`)}
          subtitle={t(`guide.${topic}.${part}`)}
        />
      ))}
    </ListGroup>
  );
}
