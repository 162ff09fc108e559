import { LinearGradient } from "expo-linear-gradient";
import { withUnistyles } from "react-native-unistyles";

/** expo-linear-gradient that accepts Unistyles styles. */
export const Gradient = withUnistyles(LinearGradient);
