import { QueryContent } from './QueryContent';
import { Skeleton } from './Skeleton';

/** A QueryContent that waits for the refetch, since a form reads its default values only once. */
export function FreshQueryContent({ query, children }) {
  return query.isFetchedAfterMount ? (
    <QueryContent query={query}>{children}</QueryContent>
  ) : (
    <Skeleton />
  );
}
