import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Renders its children once its own size is known. That size must not depend on them. */
export const MeasuredView = ({ children, ...props }: MeasuredViewProps) => {
  const [size, setSize] = useState<Size>();
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    // A browser measures a hidden screen as 0 × 0.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
  };
  return (
    <View onLayout={handleLayout} {...props}>
      {size && children(size)}
    </View>
  );
};
