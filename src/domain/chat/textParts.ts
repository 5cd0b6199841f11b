import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  /** Null for plain words. */
  url: string | null;
}

const MAY_CONTAIN_ADDRESS = /\S\.\S|:\/\//;
const OPENABLE = /^(https?|mailto):/i;
/** linkifyjs would take these for part of the address that they follow. */
const TYPOGRAPHY = /[«»„“”…]/g;

/** Cuts a message at its web and mail addresses. Joined again, the parts are the message. */
export function textParts(text: string): TextPart[] {
  // The first `find` call builds a large state machine, which a message without an address does not need.
  if (text && !MAY_CONTAIN_ADDRESS.test(text)) return [{ text, url: null }];
  const parts: TextPart[] = [];
  let position = 0;
  for (const { start, end, href } of find(text.replace(TYPOGRAPHY, ' '), { defaultProtocol: 'https' })) {
    if (!OPENABLE.test(href)) continue;
    parts.push({ text: text.slice(position, start), url: null }, { text: text.slice(start, end), url: href });
    position = end;
  }
  return [...parts, { text: text.slice(position), url: null }].filter((part) => part.text);
}
