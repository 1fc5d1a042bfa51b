import { useRef, useState } from 'react';

// About the height of the composer, which follows the last comment.
const endTolerance = 96;

/** Returns `[isAtEnd, scrollProps]` for a ScrollView. Content that needs no scrolling is at its end. */
export function useIsScrolledToEnd() {
  const metricsRef = useRef({ offset: 0, height: 0, contentHeight: Infinity });
  const [isAtEnd, setIsAtEnd] = useState(false);

  function updateMetrics(changes) {
    const { offset, height, contentHeight } = Object.assign(metricsRef.current, changes);
    setIsAtEnd(height > 0 && contentHeight - height - offset <= endTolerance);
  }

  const scrollProps = {
    onLayout: ({ nativeEvent }) => updateMetrics({ height: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  };
  return [isAtEnd, scrollProps];
}
