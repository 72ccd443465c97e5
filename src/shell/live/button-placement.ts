import type { Corner, InsetRect } from '../../features/cameras/pip-layout';
import type { ChatStyle } from '../../features/chat/overlay/chat-settings';

/** The corner for the folded buttons in landscape, where they cover neither chat nor the inset. */
export function getFoldedCorner(chatPosition: ChatStyle['position'], inset: InsetRect | undefined): Corner {
  const isLeft = chatPosition === 'right';
  if (!inset) return { isLeft, isTop: true };
  const isInsetLeft = inset.x + inset.w / 2 < 0.5;
  const isInsetTop = inset.y + inset.h / 2 < 0.5;
  return { isLeft, isTop: !isInsetTop || isInsetLeft !== isLeft };
}
