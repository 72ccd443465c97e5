import { memoize } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { RemoteImageProps } from '../../src/services/services';
import { network } from './network';

const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

const fetchObjectUrl = memoize(async (url: string): Promise<string> => {
  const response = await network.fetch(url);
  return URL.createObjectURL(await response.blob());
});

/** Loads through the backend, which routes the emote hosts to the local services. */
export function RemoteImage({ url, onError }: RemoteImageProps): ReactElement | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    fetchObjectUrl(url).then(setObjectUrl, () => handleError());
  }, [url]);
  return objectUrl ? <img src={objectUrl} alt="" onError={onError} style={IMAGE_STYLE} /> : undefined;
}
