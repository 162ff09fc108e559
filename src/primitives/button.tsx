import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { Icon, type IconComponent, type IconVariant } from "./icon";
import { Pressable } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

type ButtonProps = UnistylesVariants<typeof styles> & {
	label: string;
	icon?: IconComponent;
	iconVariant?: IconVariant;
	/** Shows a spinner and ignores presses. */
	isBusy?: boolean;
	isDisabled?: boolean;
	onPress(): void;
};

export function Button({
	label,
	icon,
	iconVariant,
	iconPosition = "start",
	variant = "filled",
	size = "large",
	isBusy = false,
	isDisabled = false,
	onPress,
}: ButtonProps): ReactNode {
	styles.useVariants({ variant, size, iconPosition });
	const color = variant === "tonal" ? "text" : "onFill";
	return (
		<Pressable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled}
			onPress={isBusy ? undefined : () => onPress()}
			style={styles.touchTarget}
		>
			<View style={styles.body}>
				{isBusy && <Spinner color={color} />}
				{icon && !isBusy && (
					<Icon icon={icon} variant={iconVariant} color={color} size={size === "large" ? 20 : 16} />
				)}
				<Text
					variant={size === "large" ? "item" : "label"}
					color={color}
					numberOfLines={1}
					style={styles.label}
				>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
	label: { flexShrink: 1 },
	body: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		variants: {
			variant: {
				filled: { backgroundColor: theme.colors.fill },
				tonal: { backgroundColor: theme.colors.surface },
				destructive: { backgroundColor: theme.colors.destructiveFill },
			},
			size: {
				large: { minHeight: 48, gap: theme.space(1), paddingHorizontal: theme.space(2) },
				medium: { minHeight: 44, gap: theme.space(0.75), paddingHorizontal: theme.space(1) },
				small: { minHeight: 32, gap: theme.space(0.75), paddingHorizontal: theme.space(1.25) },
			},
			iconPosition: {
				start: { flexDirection: "row" },
				end: { flexDirection: "row-reverse" },
			},
		},
	},
}));
