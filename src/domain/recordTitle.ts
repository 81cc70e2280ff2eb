export interface RecordTitleSource {
  /** The covered items' names, in the user's language. */
  itemNames: readonly string[];
  partNames: readonly string[];
  notes: string;
  /** The title of a record without items, parts or notes. */
  categoryName: string;
}

const MAX_NOTES_TITLE_LENGTH = 80;

function getFirstLine(notes: string): string {
  const characters = Array.from(notes.trim().split('\n', 1).join('').trimEnd());
  return characters.length > MAX_NOTES_TITLE_LENGTH
    ? `${characters.slice(0, MAX_NOTES_TITLE_LENGTH).join('').trimEnd()}…`
    : characters.join('');
}

/** A record's title: its items, else its parts, else its first line of notes, else its category. */
export function buildRecordTitle(source: RecordTitleSource): string {
  return (
    source.itemNames.join(', ') ||
    source.partNames.join(', ') ||
    getFirstLine(source.notes) ||
    source.categoryName
  );
}
