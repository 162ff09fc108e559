import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { darkScreenCountAtom } from "~/state/appearance";
import { getErrorText } from "~/translations/error-text";
import { Text } from "./text";

/** Clears the title bar of the Player and the label below it. */
const TOP_OFFSET = 84;
/** Clears the tab bar. */
const BOTTOM_OFFSET = 72;
const KEYBOARD_OFFSET = 10;

export function showToast(message: string, detail?: string): void {
	Toast.show({ type: "message", text1: message, text2: detail });
	AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
	const { title, hint } = getErrorText(error);
	showToast(title, hint);
}

const toastConfig: ToastConfig = {
	message: ({ text1, text2 }) => (
		<View testID="toast" role="status" style={styles.toast}>
			<Text variant="item" color="onFill" numberOfLines={3}>
				{text1}
			</Text>
			{text2 ? (
				<Text variant="caption" color="onFill" numberOfLines={3}>
					{text2}
				</Text>
			) : null}
		</View>
	),
};

export function ToastHost(): ReactNode {
	const insets = useSafeAreaInsets();
	// The Player and the Swipe Feed have their controls along the bottom edge.
	const isOverVideo = useAtomValue(darkScreenCountAtom) > 0;
	// The library avoids the keyboard only on iOS.
	const keyboardHeight = useKeyboardState(({ height }) => height);
	return (
		<Toast
			config={toastConfig}
			type="message"
			position={isOverVideo ? "top" : "bottom"}
			topOffset={insets.top + TOP_OFFSET}
			bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	toast: {
		maxWidth: "90%",
		paddingHorizontal: theme.space(2),
		paddingVertical: theme.space(1.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.fill,
		boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
	},
}));
