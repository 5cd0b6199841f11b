import type { Post } from '@/domain/training/news';
import { newsStore } from '@/stores/news';

/** From the device's store alone, so Home may use it. */
export function useProjects(): Post[] {
  return newsStore(({ feed }) => feed)?.posts.filter(({ project }) => project) ?? [];
}
