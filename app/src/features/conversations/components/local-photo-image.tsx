import { useEffect, useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { resolvePhotoUri } from '../services/local-photos';
import type { LocalPhoto } from '../services/send-queue';

/** A photo of a draft or a queued send. */
export function LocalPhotoImage({ photo, ...imageProps }: ImageProps & { photo: LocalPhoto }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => void resolvePhotoUri(photo).then(setUri), [photo]);
  return <Image {...imageProps} source={uri ? { uri } : undefined} />;
}
