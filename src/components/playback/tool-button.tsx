import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent, type IconVariant } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { MIN_TOUCH_SIZE } from "~/theme/themes";

/** Five captions must fit in one row of a 320 pt screen. */
const MAX_FONT_SCALE = 1.2;

export interface ToolButtonProps {
	icon: IconComponent;
	iconVariant?: IconVariant;
	label: string;
	/** Shown instead of `label`, and instead of the icon if `isCompact`. */
	value?: string;
	/** Omits the caption below the icon. */
	isCompact?: boolean;
	/** Draws the icon on a filled pill, for a mode that is on. */
	isSelected?: boolean;
	/** Dims the button; a press then shows this text instead of calling `onPress`. */
	disabledHint?: string;
	onPress(): void;
}

export function ToolButton({
	icon,
	iconVariant,
	label,
	value,
	isCompact,
	isSelected,
	disabledHint,
	onPress,
}: ToolButtonProps): ReactNode {
	return (
		<Pressable
			aria-label={label}
			accessibilityHint={disabledHint}
			onPress={() => (disabledHint ? showToast(disabledHint) : onPress())}
			style={[
				styles.button,
				!isCompact && styles.captioned,
				disabledHint !== undefined && styles.dimmed,
			]}
		>
			{isCompact && value ? (
				<Text variant="item" isTabular>
					{value}
				</Text>
			) : (
				<View style={[isSelected && styles.selectedIcon]}>
					<Icon icon={icon} variant={iconVariant} color={isSelected ? "onFill" : "text"} />
				</View>
			)}
			{!isCompact && (
				<Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{value ?? label}
				</Text>
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		minWidth: MIN_TOUCH_SIZE,
		minHeight: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	captioned: { flex: 1, gap: theme.space(0.5), paddingVertical: theme.space(1) },
	selectedIcon: {
		marginVertical: -theme.space(0.25),
		paddingVertical: theme.space(0.25),
		paddingHorizontal: theme.space(1.25),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.fill,
	},
	dimmed: { opacity: 0.5 },
}));
