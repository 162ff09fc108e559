import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import type { ForegroundColor } from "~/theme/themes";

interface ListRowProps {
	title: string;
	titleColor?: ForegroundColor;
	caption?: string;
	/** Further lines below the caption. */
	children?: ReactNode;
	leading?: ReactNode;
	/** Part of the row's touch target, such as a value or a chevron. */
	trailing?: ReactNode;
	/** Controls with their own touch targets. */
	actions?: ReactNode;
	hasDivider?: boolean;
	/** Reduces the height, for a panel that shares the screen with the video. */
	isCompact?: boolean;
	onPress?(): void;
	onLongPress?(): void;
}

export function ListRow({
	title,
	titleColor,
	caption,
	children,
	leading,
	trailing,
	actions,
	hasDivider = true,
	isCompact,
	onPress,
	onLongPress,
}: ListRowProps): ReactNode {
	const contentStyle = [styles.content, isCompact && styles.compactContent];
	const content = (
		<>
			{leading}
			<View style={styles.lines}>
				<Text variant="item" color={titleColor} numberOfLines={2}>
					{title}
				</Text>
				{caption ? (
					<Text variant="caption" color="secondaryText" numberOfLines={2}>
						{caption}
					</Text>
				) : null}
				{children}
			</View>
			{trailing}
		</>
	);

	return (
		<View style={[styles.row, hasDivider && styles.divider]}>
			{onPress ? (
				<Pressable onPress={() => onPress()} onLongPress={onLongPress} style={contentStyle}>
					{content}
				</Pressable>
			) : (
				<View style={contentStyle}>{content}</View>
			)}
			{actions}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", marginHorizontal: theme.screenMargin },
	divider: { borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
	content: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingVertical: theme.space(1.5),
	},
	compactContent: { minHeight: 46, paddingVertical: theme.space(0.5) },
	lines: { flex: 1 },
}));
