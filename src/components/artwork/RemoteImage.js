import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const FADE_DURATION_MS = 150;

/** Fades in over the placeholder beneath it, which stays visible when the image cannot load. */
const RemoteImage = ({ url, style, onLoad }) => {
  const [failedUrl, setFailedUrl] = useState(null);
  if (!url || url === failedUrl) return null;
  return (
    <Image
      source={url}
      recyclingKey={url}
      transition={FADE_DURATION_MS}
      cachePolicy="memory-disk"
      onLoad={onLoad}
      onError={() => setFailedUrl(url)}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
};

export default RemoteImage;
