import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '@/components/ui';
import type { GuideTopic } from '@/domain/guideTopic';

interface ItemAdviceProps {
  topic: GuideTopic;
  /** The item's intervals, which the advice on when to service it refers to. */
  intervalText: string;
}

export function ItemAdvice({ topic, intervalText }: ItemAdviceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow title={t('health.guide.advice.when')} subtitle={intervalText} subtitleTone="default">
        <Text variant="secondary" tone="subtle">
          {t(`guide.${topic}.when`)}
        </Text>
      </ListRow>
      <ListRow title={t('health.guide.advice.why')} subtitle={t(`guide.${topic}.why`)} />
      <ListRow title={t('health.guide.advice.signs')} subtitle={t(`guide.${topic}.signs`)} />
    </ListGroup>
  );
}
