import type { ReactElement } from 'react';
import { PrivateSources } from '../../features/browser-sources/PrivateSources';
import { OverlayTapTarget } from '../../features/chat/OverlayTapTarget';
import { PreviewFrame } from '../../stream/components/PreviewFrame';
import { PreviewGestures } from './PreviewGestures';

/** With `onChatTap`, the chat lines in the frame are a button. */
export function LivePreview({ onChatTap }: { onChatTap?: () => void }): ReactElement {
  return (
    <PreviewFrame>
      {(size) => (
        <>
          <PrivateSources size={size} />
          <PreviewGestures size={size} />
          {onChatTap && <OverlayTapTarget size={size} onTap={onChatTap} />}
        </>
      )}
    </PreviewFrame>
  );
}
