import type { ReactNode } from "react";
import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface PressableProps extends Omit<NativePressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and the same pressed and disabled feedback. */
export function Pressable({
	style,
	disabled,
	role = "button",
	...props
}: PressableProps): ReactNode {
	return (
		<NativePressable
			{...props}
			role={role}
			disabled={disabled}
			style={({ pressed }) => [
				styles.base,
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	// Any radius gives the view a background drawable on Android. Without one, gesture-handler
	// also sends the touch to a `GestureDetector` behind the view.
	base: { borderRadius: 0 },
	pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
	disabled: { opacity: 0.4 },
});
