import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MESSAGE_SEPARATOR = '-'.repeat(79);
const CODE_PATTERN = /^Subject: (\d{6}) /m;

/** The codes that Django's file-based e-mail backend has written for `email`, oldest first. */
export function listMailedCodes(directory: string, email: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .map((entry) => path.join(directory, entry.name))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').split(MESSAGE_SEPARATOR))
    .filter((message) => message.split(/\r?\n/).includes(`To: ${email.toLowerCase()}`))
    .flatMap((message) => CODE_PATTERN.exec(message)?.[1] ?? []);
}
