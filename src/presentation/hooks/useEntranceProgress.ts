import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/timing';

/** Eases from 0 to 1 once, after mounting. It starts at 1 under reduced motion. */
export const useEntranceProgress = (): number => {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const startedAt = Date.now();
    const advance = () => {
      const elapsed = Math.min((Date.now() - startedAt) / ANIMATION_DURATION_MS, 1);
      setProgress(1 - (1 - elapsed) ** 3);
      if (elapsed < 1) {
        frame = requestAnimationFrame(advance);
      }
    };
    let frame = requestAnimationFrame(advance);
    return () => cancelAnimationFrame(frame);
  }, [isMotionReduced]);

  return progress;
};
