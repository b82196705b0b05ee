import { useServices } from '@/contexts/services';
import type { LessonFilters } from '@/utils/trade-filters';
import { useFilteredPosts, type PostListQuery } from './post-lists';
import { postKeys } from './posts';

export function useLessons(filters: LessonFilters): PostListQuery {
  const { api } = useServices();
  return useFilteredPosts(postKeys.list('lessons', filters), (cursor, signal) =>
    api.listLessons({ query: { ...filters, cursor }, signal }),
  );
}
