import type { ReactElement } from 'react';
import { CanvasView } from './CanvasView';
import { outputContext } from './video-pipeline';

export function Preview(): ReactElement {
  return <CanvasView canvas={outputContext.canvas} testId="preview" />;
}
