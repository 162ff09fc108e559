import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller is mounted, Android's back button calls `onBack` and the iOS back swipe is off. */
export function useBackOverride(onBack: () => void): void {
	const navigation = useNavigation();
	const handleBack = useEffectEvent(onBack);

	useEffect(() => {
		navigation.setOptions({ gestureEnabled: false });
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => {
			subscription.remove();
			navigation.setOptions({ gestureEnabled: true });
		};
	}, [navigation]);
}
