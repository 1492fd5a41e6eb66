import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { DragListProps } from './dragListProps';

/**
 * In a browser the list drops rows in the wrong position once it has scrolled itself, so it takes
 * its content's height inside a ScrollView.
 */
export const DragList = ({ revealer, ...listProps }: DragListProps) => (
  <ScrollView {...revealer.getScrollViewProps()}>
    <DraggableFlatList {...listProps} />
  </ScrollView>
);
