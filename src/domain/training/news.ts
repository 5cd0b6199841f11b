export const POSTS_PATH = 'chats/info/messages';
export const FEED_PATH = 'feeds/news';

export const POSTS_FOR_GUESTS = 20;
export const MOST_PROJECTS = 5;
export const MAX_POST_LENGTH = { title: 120, text: 2000 } as const;

export interface PostContent {
  title: string;
  text: string;
  link: string | null;
  /** A team project is pinned in Training and shown on Home. */
  project: boolean;
}

/** `chats/info/messages/{id}`. Its author is in `supportActions`, since a guest may see all of this. */
export interface Post extends PostContent {
  id: string;
  sentAt: number;
  editedAt: number | null;
}

/** `feeds/news`: all that a guest may see. The projects come first and count among the twenty. */
export interface Feed {
  posts: Post[];
  hasOlder: boolean;
}

export function countNewPosts(feed: Feed | null, seenUntil: number): number {
  return feed?.posts.filter(({ sentAt }) => sentAt > seenUntil).length ?? 0;
}
