import { useEffect, useRef } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { layout } from '@/theme/layoutStyles';

import type { DragListProps } from './dragListProps';

/** Larger than Android's touch slop, so that a swipe scrolls the list before it can start a pan. */
const ACTIVATION_DISTANCE = 20;

export const DragList = ({ revealer, ...listProps }: DragListProps) => {
  // The library auto-scrolls through this ref's `current`, so it cannot be a callback.
  const listRef = useRef<FlatList<string>>(null);
  useEffect(() => {
    revealer.setScroller((offset) => listRef.current?.scrollToOffset({ offset, animated: false }));
  }, [revealer]);

  return (
    <DraggableFlatList
      ref={listRef}
      onScrollOffsetChange={revealer.setScrollOffset}
      activationDistance={ACTIVATION_DISTANCE}
      containerStyle={layout.fill}
      {...listProps}
    />
  );
};
