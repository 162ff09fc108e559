import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useActionSheetProps } from "./sheet/use-action-sheet-props";

interface TileProps {
	title: string;
	caption: string;
	/** Read by screen readers. */
	label: string;
	/** Opens on a long press. */
	actionSheet: ReactNode;
	isDimmed?: boolean;
	testID?: string;
	/** The artwork. */
	children: ReactNode;
	onPress(): void;
}

/** Artwork above a title and a caption. */
export function Tile({
	title,
	caption,
	label,
	actionSheet,
	isDimmed,
	testID,
	children,
	onPress,
}: TileProps): ReactNode {
	const actionSheetProps = useActionSheetProps(title, actionSheet);
	return (
		<Pressable {...actionSheetProps} testID={testID} aria-label={label} onPress={() => onPress()}>
			{children}
			<View style={styles.lines}>
				<Text variant="item" color={isDimmed ? "secondaryText" : "text"} numberOfLines={1}>
					{title}
				</Text>
				<Text variant="caption" color="secondaryText" numberOfLines={1}>
					{caption}
				</Text>
			</View>
		</Pressable>
	);
}

export function TileSkeleton({ children }: Pick<TileProps, "children">): ReactNode {
	return (
		<View>
			{children}
			<View style={styles.lines}>
				<TextSkeleton width="80%" />
				<TextSkeleton width="50%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	lines: { paddingTop: theme.space(0.75) },
}));
