import { MAX_PART_NAME_LENGTH } from '@/domain/limits';
import type { PartLine } from '@/domain/model';
import { calculateRecordTotal } from '@/domain/money';
import type { ParseResult } from '@/domain/parseResult';

import type { SourceEntry } from '../formats/sourceFormat';
import { truncateText } from '../text/truncateText';
import { type AmountCell, type DecimalMark, parseAmountCell } from '../values/numbers';
import type { RecordDraft } from './planTypes';

type RecordAmounts = Pick<RecordDraft, 'parts' | 'laborMinor' | 'totalMinor' | 'isTotalOverridden'>;

/** The name of a part line whose row has a parts cost and no text at all. */
const UNNAMED_PART = '–';

const BLANK_AMOUNT: AmountCell = { amountMinor: null, currencyText: '' };

/** Shortening loses nothing, since the record's notes hold the whole text. */
export function buildPartLine(text: string, costMinor: number): PartLine {
  return { name: truncateText(text, MAX_PART_NAME_LENGTH) || UNNAMED_PART, costMinor, quantity: 1 };
}

function listParts(entry: SourceEntry, partsCostMinor: number | null): PartLine[] | null {
  if (entry.details) return entry.details.parts;
  return partsCostMinor
    ? [buildPartLine(entry.partNames || entry.description || '', partsCostMinor)]
    : [];
}

export function parseAmounts(
  entry: SourceEntry,
  decimalMark: DecimalMark,
): ParseResult<
  RecordAmounts & { currencyText: string },
  'amountInvalid' | 'partsInvalid' | 'refund'
> {
  const [total, labor, partsCost] = [entry.total, entry.labor, entry.partsCost].map((text) =>
    text ? parseAmountCell(text, decimalMark) : BLANK_AMOUNT,
  );
  if (!total || !labor || !partsCost) return { ok: false, error: 'amountInvalid' };
  if ([total, labor, partsCost].some(({ amountMinor }) => (amountMinor ?? 0) < 0)) {
    return { ok: false, error: 'refund' };
  }
  const parts = listParts(entry, partsCost.amountMinor);
  if (parts === null) return { ok: false, error: 'partsInvalid' };

  const laborMinor = labor.amountMinor ?? 0;
  const calculatedMinor = parts.length === 0 ? laborMinor : calculateRecordTotal(parts, laborMinor);
  const totalMinor = total.amountMinor ?? calculatedMinor;
  const signText = total.currencyText || labor.currencyText || partsCost.currencyText;
  return {
    ok: true,
    value: {
      parts,
      laborMinor,
      totalMinor,
      isTotalOverridden:
        totalMinor !== calculatedMinor || entry.details?.isTotalOverridden === true,
      currencyText: signText || (entry.currency ?? ''),
    },
  };
}
