import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** Null for plain words. */
  url: string | null;
}

const OPENABLE = /^(https?|mailto):/i;

/** Cuts a message at its web and mail addresses. Joined again, the parts are the message. */
export function textParts(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: 'https' })) {
    if (!OPENABLE.test(href)) continue;
    parts.push({ text: text.slice(position, start), url: null }, { text: text.slice(start, end), url: href });
    position = end;
  }
  return [...parts, { text: text.slice(position), url: null }].filter((part) => part.text);
}
