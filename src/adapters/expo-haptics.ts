import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import type { Haptics } from "~/services/haptics";

export const expoHaptics: Haptics = {
	playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
	playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
