import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type PhotoImageProps = Pick<ImageProps, 'source' | 'contentFit' | 'onError' | 'onLoad'>;

/** Fills its parent, which carries the accessible name. */
export function PhotoImage(props: PhotoImageProps): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Image
        testID="photo-image"
        accessibilityLabel=""
        // The disk cache is shared by all accounts and would outlive a sign-out.
        cachePolicy="memory"
        // A downscaled bitmap would blur when the viewer zooms in.
        allowDownscaling={props.contentFit === 'cover'}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}
