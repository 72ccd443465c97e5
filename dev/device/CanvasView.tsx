import { type ReactElement, useCallback } from 'react';

/** Stretches a canvas that is painted elsewhere over its parent. */
export function CanvasView({ canvas, testId }: { canvas: HTMLCanvasElement; testId: string }): ReactElement {
  const attachCanvas = useCallback(
    (container: HTMLDivElement | null) => container?.replaceChildren(canvas),
    [canvas],
  );
  return <div ref={attachCanvas} className="canvas-view" data-testid={testId} />;
}
