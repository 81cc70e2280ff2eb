/** The stroke of assets/source/mark.svg, in a 64 by 64 box: a dial above the lines of a ledger. */
export const MARK_PATH =
  'M14 32a18 18 0 0 1 36 0M32 31l6-8M30.5 31a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0M14 41.5h36M14 50h21';
