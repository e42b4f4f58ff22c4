import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  url: string | null | undefined;
  /** Rendered when `url` is missing or fails to load. */
  fallback?: ReactNode;
}

/** Fills its parent unless `style` is given. */
export function RemoteImage({
  url,
  fallback,
  style = StyleSheet.absoluteFill,
  ...imageProps
}: RemoteImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return <>{fallback}</>;
  // The query string of a signed URL changes on every request while the file does not.
  const [cacheKey] = url.split('?');
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      {...imageProps}
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      onError={() => setFailedUrl(url)}
      style={style}
    />
  );
}
