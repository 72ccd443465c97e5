import type { ReactElement } from 'react';
import { CanvasView } from './CanvasView';
import { previewContext } from './video-pipeline';

export function Preview(): ReactElement {
  return <CanvasView canvas={previewContext.canvas} testId="preview" />;
}
