import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template in which every value stays text, unless it is itself markup. Its indentation is not sent. */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    pieces.map((piece, index) => piece.replace(/\s+/g, ' ') + sourceOf(parts[index])).join(''),
  );
}
