import type { TypedRow } from '@/db/sync/rowTypes';

const METADATA_FIELDS = ['revision', 'createdAt', 'updatedAt', 'remoteKey'];

/** Identifies a version by what a user sees of it, which no revision or sequence number affects. */
function getVersionKey({ type, row }: TypedRow): string {
  if (row.deletedAt !== null) return `${type} ${row.id} deleted`;
  const fields = Object.entries(row).filter(([name]) => !METADATA_FIELDS.includes(name));
  return `${type} ${row.id} ${JSON.stringify(fields.sort())}`;
}

/** Checks the promise: every saved edit is current, was knowingly replaced, or is under Review. */
export class EditLog {
  private readonly savedKeys = new Set<string>();
  private readonly replacedKeys = new Set<string>();

  recordSave(version: TypedRow): void {
    this.savedKeys.add(getVersionKey(version));
  }

  /** Notes that a user who was shown `version` chose to give it up. */
  recordReplacement(version: TypedRow): void {
    this.replacedKeys.add(getVersionKey(version));
  }

  listLostEdits(remainingVersions: TypedRow[]): string[] {
    const remainingKeys = new Set(remainingVersions.map(getVersionKey));
    return [...this.savedKeys].filter(
      (key) => !remainingKeys.has(key) && !this.replacedKeys.has(key),
    );
  }
}
