import { groupBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListRow, PagedRows, Section } from '@/components/ui';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import type { SkippedRow, SkipReason } from '@/services/import/plan/planTypes';
import { truncateText } from '@/services/import/text/truncateText';

const MAX_TEXT_LENGTH = 100;

export function SkippedRowsSection({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRowCount } = useImportPhrases();
  const rowsByReason = useMemo(() => groupBy(rows, (row) => row.reason), [rows]);
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  if (rows.length === 0) return null;

  return (
    <Section title={t('import.skipped.section')}>
      <ListGroup>
        {(Object.keys(rowsByReason) as SkipReason[]).map((reason) => (
          <ListRow
            key={reason}
            hasChevron
            title={t(`import.skipped.reasons.${reason}`)}
            detail={formatRowCount(rowsByReason[reason].length)}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </ListGroup>
      <BottomSheet
        isVisible={openReason !== null}
        title={openReason ? t(`import.skipped.reasons.${openReason}`) : ''}
        onClose={() => setOpenReason(null)}
      >
        <PagedRows items={(openReason && rowsByReason[openReason]) ?? []}>
          {(visibleRows) => (
            <ListGroup>
              {visibleRows.map(({ rowNumber, text }) => (
                <ListRow
                  key={rowNumber}
                  title={t('import.skipped.row', { rowNumber })}
                  subtitle={truncateText(text, MAX_TEXT_LENGTH)}
                />
              ))}
            </ListGroup>
          )}
        </PagedRows>
      </BottomSheet>
    </Section>
  );
}
