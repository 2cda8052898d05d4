const PACER_INTERVAL_MS = 32;
/** Each step emits this share of the buffer, so a burst is spread out but never lags far. */
const BUFFER_FRACTION = 1 / 8;
const MIN_STEP_LENGTH = 6;

export interface TextPacer {
  append(text: string): void;
  /** Resolves once all appended text has been emitted, or `signal` has aborted. */
  drain(): Promise<void>;
}

/** Extends the step to the end of a word, so that it splits no amount and no surrogate pair. */
const getStepLength = (buffer: string): number => {
  const minLength = Math.max(Math.ceil(buffer.length * BUFFER_FRACTION), MIN_STEP_LENGTH);
  const distanceToSpace = buffer.slice(minLength).search(/\s/);
  return distanceToSpace < 0 ? buffer.length : minLength + distanceToSpace;
};

/** Turns deltas that arrive in bursts into evenly timed calls of `onText`. */
export const createTextPacer = (onText: (text: string) => void, signal: AbortSignal): TextPacer => {
  let buffer = '';
  let isEmitting = false;
  let emission = Promise.resolve();

  const emitBuffer = async () => {
    isEmitting = true;
    while (buffer && !signal.aborted) {
      const step = buffer.slice(0, getStepLength(buffer));
      buffer = buffer.slice(step.length);
      onText(step);
      await new Promise<void>(resolve => setTimeout(resolve, PACER_INTERVAL_MS));
    }
    isEmitting = false;
  };

  return {
    append: text => {
      buffer += text;
      if (!isEmitting) {
        emission = emitBuffer();
      }
    },
    drain: () => emission,
  };
};
