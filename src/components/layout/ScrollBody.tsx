import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '@/theme/layoutStyles';

import { getKeyboardProps } from '../ui/keyboardProps';
import { RevealerContext, ScrollRevealer, SubmitAttemptContext } from './scrollReveal';

interface ViewportProps {
  /** Any value that changes at each rejected submit. */
  submitAttempt?: unknown;
  children: ReactNode;
}

const styles = StyleSheet.create({ viewport: { flexGrow: 1, flexShrink: 1 } });

/** The visible area of a scroll container whose fields and errors scroll into view. */
export const RevealViewport = ({
  revealer,
  submitAttempt,
  children,
}: ViewportProps & { revealer: ScrollRevealer }) => (
  <RevealerContext value={revealer}>
    <SubmitAttemptContext value={submitAttempt}>
      <View
        ref={(view) => revealer.setViewport(view)}
        collapsable={false}
        onLayout={revealer.revealFocusedView}
        style={styles.viewport}
      >
        {children}
      </View>
    </SubmitAttemptContext>
  </RevealerContext>
);

export const ScrollBody = ({
  submitAttempt,
  contentStyle,
  children,
}: ViewportProps & { contentStyle?: StyleProp<ViewStyle> }) => {
  const [revealer] = useState(() => new ScrollRevealer());
  return (
    <RevealViewport revealer={revealer} submitAttempt={submitAttempt}>
      <ScrollView
        {...revealer.getScrollViewProps()}
        contentContainerStyle={[layout.scrollContent, contentStyle]}
        {...getKeyboardProps({})}
      >
        {children}
      </ScrollView>
    </RevealViewport>
  );
};
