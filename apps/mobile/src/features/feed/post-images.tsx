import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { getInitials } from './post-labels';

const FADE_IN_MS = 120;

/** The initials show until the picture covers them, and stay when it is missing or fails. */
export function Avatar({ name, url }: { name: string; url: string | null }) {
  return (
    <View aria-hidden className="size-10 items-center justify-center overflow-hidden rounded-full bg-accentSurface">
      <Text variant="secondary" weight="semibold" color="accent" isScaleLimited>
        {getInitials(name)}
      </Text>
      {url !== null && <Image alt="" source={url} recyclingKey={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Takes no space after it fails to load. */
export function PostImage({ url, description }: { url: string; description: string | null }) {
  // The list recycles this component, so the state names the URL that it applies to.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (failedUrl === url) return null;
  return (
    <View accessible role="img" aria-label={description ?? 'Photo'} className="mt-1">
      <View aria-hidden className="aspect-[2/1] overflow-hidden rounded-field bg-fill">
        <Image
          alt=""
          source={url}
          recyclingKey={url}
          transition={FADE_IN_MS}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      </View>
    </View>
  );
}
