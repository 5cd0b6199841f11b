import { MAX_MESSAGE_LENGTH } from '../chat/chat';

/** The messages that make a report. A quote that does not fit under its heading follows it whole. */
export function reportTexts(heading: string, quoted: string): string[] {
  const together = `${heading}\n\n${quoted}`;
  return together.length <= MAX_MESSAGE_LENGTH ? [together] : [heading, quoted];
}
