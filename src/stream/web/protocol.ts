// Shared by the app and the frame script, which runs in every frame of every page.

export interface FrameScriptOptions {
  /** Echoed in each report, so that a late report from a replaced page is ignored. */
  loadIndex: number;
  layoutWidthPx: number;
  /** Device pixels for each CSS pixel. */
  pixelRatio: number;
  css: string;
}

export interface DocumentState {
  /** `ready` includes every visible embedded frame. */
  status: 'loading' | 'ready' | 'failed';
  /** Of the document or frame that failed. 0 if unknown. */
  httpStatus: number;
  /** Whether the document may hide most of what is behind it. */
  isOpaque: boolean;
  isAnimating: boolean;
}

/** From a frame to its parent, or the reverse. An empty one asks for the state. The app sends `isMuted`. */
export interface FrameMessage {
  webLayer: { state?: DocumentState; isMuted?: boolean };
}

/** From the main frame to the app. */
export type PageReport =
  { loadIndex: number; state: DocumentState } | { imageKey: string; imageBase64: string };
