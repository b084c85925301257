import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { findSection, type ListItem, type ListSection } from './listItems';

/** A jump takes several scroll steps, and a short last section cannot reach the top of the list. */
const JUMP_SETTLE_MS = 600;

/** Keeps the header's tabs and the list's scroll position in step. */
export function useSectionNavigation(sections: readonly ListSection[]) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const jumpEndMs = useRef(0);
  const [activeName, setActiveName] = useState(findSection(sections, 0)?.name);

  async function jumpToSection({ name, startIndex }: ListSection) {
    setActiveName(name);
    jumpEndMs.current = Infinity;
    await listRef.current?.scrollToIndex({ index: startIndex });
    jumpEndMs.current = Date.now() + JUMP_SETTLE_MS;
  }

  function followScroll() {
    if (!listRef.current || Date.now() < jumpEndMs.current) return;
    setActiveName(findSection(sections, listRef.current.getFirstVisibleIndex())?.name);
  }

  return { listRef, activeName, jumpToSection, followScroll };
}
