import { createContext, use, useEffect, useRef } from 'react';
import type { NativeScrollEvent, ScrollView, View } from 'react-native';

/** Leaves room for the field above an error, and for a glimpse of the next field. */
const TOP_MARGIN = 96;
const BOTTOM_MARGIN = 16;

type RevealReason = 'focus' | 'error';

/** Scrolls views into a scroll container's visible area, which the keyboard may have shrunk. */
export class ScrollRevealer {
  private viewport: View | null = null;
  private scrollToOffset: ((offset: number) => void) | undefined;
  private scrollOffset = 0;
  private focusedView: View | undefined;
  private pending: { view: View; reason: RevealReason } | undefined;

  readonly setViewport = (viewport: View | null): void => {
    this.viewport = viewport;
  };

  readonly setScroller = (scrollToOffset: (offset: number) => void): void => {
    this.scrollToOffset = scrollToOffset;
  };

  readonly setScrollOffset = (scrollOffset: number): void => {
    this.scrollOffset = scrollOffset;
  };

  readonly revealFocusedView = (): void => {
    if (this.focusedView) this.revealView(this.focusedView, 'focus');
  };

  getScrollViewProps() {
    return {
      ref: (scrollView: ScrollView | null) =>
        this.setScroller((y) => scrollView?.scrollTo({ y, animated: false })),
      onScroll: (event: { nativeEvent: NativeScrollEvent }) =>
        this.setScrollOffset(event.nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
      keyboardShouldPersistTaps: 'handled' as const,
    };
  }

  /** Of the requests within one frame, the first error wins, and otherwise the last focus. */
  revealView(view: View, reason: RevealReason): void {
    if (reason === 'focus') this.focusedView = view;
    if (!this.pending) requestAnimationFrame(() => this.scrollToPendingView());
    if (this.pending?.reason !== 'error') this.pending = { view, reason };
  }

  releaseView(view: View): void {
    if (this.focusedView === view) this.focusedView = undefined;
    if (this.pending?.view === view) this.pending = undefined;
  }

  private scrollToPendingView() {
    const { pending } = this;
    this.pending = undefined;
    this.viewport?.measureInWindow((_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
      pending?.view.measureInWindow((_x, top, _width, height) => {
        const minScroll = top + height + BOTTOM_MARGIN - (viewportTop + viewportHeight);
        const maxScroll = top - viewportTop - (pending.reason === 'error' ? TOP_MARGIN : 0);
        const scroll = Math.max(minScroll, Math.min(0, maxScroll));
        if (scroll !== 0) this.scrollToOffset?.(Math.max(0, this.scrollOffset + scroll));
      });
    });
  }
}

export const RevealerContext = createContext<ScrollRevealer | undefined>(undefined);

/** Holds a value that changes at each rejected submit, so that a standing error is shown again. */
export const SubmitAttemptContext = createContext<unknown>(undefined);

/** Returns a ref for a view that is scrolled into view for `reason`, or left alone for false. */
export const useRevealedView = (reason: RevealReason | false) => {
  const revealer = use(RevealerContext);
  const submitAttempt = use(SubmitAttemptContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!reason || !view) return undefined;
    revealer?.revealView(view, reason);
    return () => revealer?.releaseView(view);
  }, [reason, revealer, submitAttempt]);
  return viewRef;
};
