import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Views } from '../../../services/services';
import type { Emote } from '../emotes/emote';

interface EmoteImageProps {
  views: Views;
  /** Drawn on top of each other. */
  emotes: Emote[];
  size: number;
}

/** For use inside a text. If an image fails to load, the emotes' names show instead. */
export function EmoteImage({ views, emotes, size }: EmoteImageProps): ReactNode {
  const [hasFailed, setFailed] = useState(false);
  const names = emotes.map(({ name }) => name).join(' ');
  if (hasFailed) return names;
  return (
    <View
      role="img"
      aria-label={names}
      style={{ width: size, height: size, transform: [{ translateY: size / 5 }] }}
    >
      {[...new Set(emotes.map(({ url }) => url))].map((url) => (
        <views.RemoteImage key={url} url={url} onError={() => setFailed(true)} />
      ))}
    </View>
  );
}
