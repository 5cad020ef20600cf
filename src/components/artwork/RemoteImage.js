import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const FADE_DURATION_MS = 150;

/** Fades in over the placeholder beneath it, which stays visible when the image cannot load. */
const RemoteImage = ({ url, onLoad }) => (
  <Image
    source={url}
    recyclingKey={url}
    accessibilityLabel=""
    transition={FADE_DURATION_MS}
    cachePolicy="memory-disk"
    onLoad={onLoad}
    style={StyleSheet.absoluteFill}
  />
);

export default RemoteImage;
