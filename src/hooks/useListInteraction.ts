import { useMemo, useState } from 'react';

/** Reports whether a finger is on a list. Spread `interactionHandlers` on the list. */
export function useListInteraction() {
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll view cancels the touch when its drag begins.
  const [isDragging, setIsDragging] = useState(false);

  const interactionHandlers = useMemo(
    () => ({
      onTouchStart: () => setIsTouching(true),
      onTouchEnd: () => setIsTouching(false),
      onTouchCancel: () => setIsTouching(false),
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => {
        setIsDragging(false);
        setIsTouching(false);
      },
    }),
    [],
  );

  return { isInteracting: isTouching || isDragging, interactionHandlers };
}
