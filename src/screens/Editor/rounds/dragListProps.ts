import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import type { ScrollRevealer } from '@/components/layout/scrollReveal';

export type DragListProps = DraggableFlatListProps<string> & { revealer: ScrollRevealer };
