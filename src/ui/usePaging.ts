import { useState } from 'react';

const PAGE = 40;

/** How many rows a list asks for. It starts again when `filter` changes. */
export function usePaging(filter: string): { limit: number; more: (shown: number) => void } {
  const [paging, setPaging] = useState({ filter, limit: PAGE });
  return {
    limit: paging.filter === filter ? paging.limit : PAGE,
    more: (shown) => setPaging({ filter, limit: shown + PAGE }),
  };
}
