import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { Dimensions, type ScaledSize, useWindowDimensions } from 'react-native';

const LayoutSizeContext = createContext<ScaledSize>(Dimensions.get('window'));

/** Holds the function that takes a lock and returns the function that releases it. */
const AcquireLockContext = createContext<(() => () => void) | null>(null);

export function LayoutSizeProvider({ children }: { children: ReactNode }) {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState(windowSize);
  const [lockCount, setLockCount] = useState(0);
  if (lockCount === 0 && layoutSize !== windowSize) setLayoutSize(windowSize);

  const acquireLock = useCallback(() => {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }, []);

  return (
    <AcquireLockContext value={acquireLock}>
      <LayoutSizeContext value={layoutSize}>{children}</LayoutSizeContext>
    </AcquireLockContext>
  );
}

/** The size that screens choose their layout by. It is the window's size, unless `useLayoutSizeLock` holds it. */
export function useLayoutSize(): ScaledSize {
  return use(LayoutSizeContext);
}

/** Defers changes of layout until the calling component unmounts. */
export function useLayoutSizeLock(): void {
  const acquireLock = use(AcquireLockContext);
  useEffect(() => acquireLock?.(), [acquireLock]);
}
