export const MAX_SAVED_REPLIES = 100;

/** `savedReplies/{id}`: a text that every agent can put into a reply. */
export interface SavedReply {
  id: string;
  title: string;
  text: string;
}
