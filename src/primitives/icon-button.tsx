import type { ReactNode } from "react";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { Icon, type IconComponent, type IconVariant } from "./icon";
import { Pressable } from "./pressable";

const ICON_COLORS = {
	plain: "text",
	tonal: "text",
	filled: "onFill",
	overlay: "onArtwork",
} as const;

type IconButtonProps = UnistylesVariants<typeof styles> & {
	icon: IconComponent;
	iconVariant?: IconVariant;
	/** Read by screen readers. */
	label: string;
	size?: number;
	isDisabled?: boolean;
	onPress(): void;
};

export function IconButton({
	icon,
	iconVariant,
	label,
	variant = "plain",
	size = MIN_TOUCH_SIZE,
	isDisabled,
	onPress,
}: IconButtonProps): ReactNode {
	styles.useVariants({ variant });
	return (
		<Pressable
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={styles.button(size)}
		>
			<Icon icon={icon} variant={iconVariant} color={ICON_COLORS[variant]} size={size / 2} />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (size: number) => ({
		width: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		variants: {
			variant: {
				plain: {},
				tonal: { backgroundColor: theme.colors.surface },
				filled: { backgroundColor: theme.colors.fill },
				overlay: { backgroundColor: theme.colors.overlay },
			},
		},
	}),
}));
