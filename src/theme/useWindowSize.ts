import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from './metrics';

const COMPACT_HEIGHT = 680;

export const useIsCompactHeight = (): boolean => useWindowDimensions().height < COMPACT_HEIGHT;

export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
