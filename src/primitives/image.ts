import { Image as ExpoImage } from "expo-image";
import { withUnistyles } from "react-native-unistyles";

/** expo-image that accepts Unistyles styles. */
export const Image = withUnistyles(ExpoImage);
