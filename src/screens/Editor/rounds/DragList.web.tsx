import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { getWebStyle } from '@/theme/webStyle';

import type { DragListProps } from './dragListProps';

/** As a flex container, the list would lay out every row again at each keystroke. */
const BLOCK_LAYOUT = getWebStyle({ display: 'block' });

/** The list's own scroll gesture would cancel the drag. */
const SCROLL_HANDLER_PROPS = { enabled: false };

/**
 * In a browser the list drops rows in the wrong position once it has scrolled itself, so it takes
 * its content's height inside a ScrollView.
 */
export const DragList = ({ revealer, ...listProps }: DragListProps) => (
  <ScrollView {...revealer.getScrollViewProps()}>
    <DraggableFlatList
      {...listProps}
      {...SCROLL_HANDLER_PROPS}
      contentContainerStyle={[listProps.contentContainerStyle, BLOCK_LAYOUT]}
    />
  </ScrollView>
);
