import { escape } from 'es-toolkit';

/** HTML in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type Content = Markup | string | null | false | readonly Content[];

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (typeof content === 'string') return escape(content);
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes each interpolated string. Null and false render as nothing. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const pieces = literals.map((literal, index) => literal + renderContent(contents[index] ?? null));
  return { source: pieces.join('') };
}
