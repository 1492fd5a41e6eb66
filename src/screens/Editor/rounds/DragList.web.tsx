import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { DragListProps } from './dragListProps';

/** The list's own scroll gesture would cancel the drag. */
const SCROLL_HANDLER_PROPS = { enabled: false };

/**
 * In a browser the list drops rows in the wrong position once it has scrolled itself, so it takes
 * its content's height inside a ScrollView.
 */
export const DragList = ({ revealer, ...listProps }: DragListProps) => (
  <ScrollView {...revealer.getScrollViewProps()}>
    <DraggableFlatList {...listProps} {...SCROLL_HANDLER_PROPS} />
  </ScrollView>
);
