import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { MediaAction } from "~/components/media/actions/media-action";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

interface CaptionedButtonProps extends MediaAction {
	/** One word below the icon. Screen readers read `label` instead. */
	caption: string;
}

export function CaptionedButton({
	icon,
	iconVariant,
	label,
	caption,
	onPress,
}: CaptionedButtonProps): ReactNode {
	return (
		<Pressable aria-label={label} onPress={() => onPress()} style={styles.button}>
			<Icon icon={icon} variant={iconVariant} size={24} />
			<Text variant="tab" numberOfLines={1} maxFontSizeMultiplier={1.15}>
				{caption}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		flex: 1,
		minHeight: 56,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(0.5),
	},
}));
