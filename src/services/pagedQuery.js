/** Spread into the options of an infinite query whose pages are `{ items, nextCursor }`. */
export const PAGED_QUERY = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};
