import path from 'node:path';

import { mapValues } from 'es-toolkit';

import { legal } from '@/i18n/locales/en/legal';

import { PROJECT_DIRECTORY } from './paths';

export const LEGAL_TEXT_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/pages/generated/legal_text.json',
);

/** The app's English privacy, terms and support text, in the form that the server's pages read. */
export function serializeLegalText(): string {
  const { privacy, terms, support } = legal;
  const documents = mapValues({ privacy, terms, support }, (document) => ({
    title: document.title,
    summary: document.summary,
    sections: Object.values(document.sections),
  }));
  return `${JSON.stringify(documents, null, 2)}\n`;
}
