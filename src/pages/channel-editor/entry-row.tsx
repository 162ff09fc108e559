import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { Artwork } from "~/components/media/artwork";
import type { MediaEntry } from "~/models/media-item";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { DragIcon, RemoveIcon } from "~/primitives/icons";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { getEntryCaption } from "./entry-caption";

interface EntryRowProps {
	entry: MediaEntry;
	onMove(indexOffset: -1 | 1): void;
	onRemove(): void;
}

export function EntryRow({ entry, onMove, onRemove }: EntryRowProps): ReactNode {
	const { t } = useTranslation();
	const startDrag = useReorderableDrag();
	const isDragged = useIsActive();
	const { title } = entry.item;

	const actions = (
		<View style={styles.actions}>
			<IconButton
				icon={RemoveIcon}
				label={t("channels.editor.remove", { title })}
				onPress={onRemove}
			/>
			<Pressable
				role="button"
				aria-label={t("channels.editor.reorder", { title })}
				accessibilityActions={[
					{ name: "moveUp", label: t("channels.editor.moveUp") },
					{ name: "moveDown", label: t("channels.editor.moveDown") },
				]}
				onAccessibilityAction={({ nativeEvent }) =>
					onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
				}
				onPressIn={startDrag}
				style={styles.handle}
			>
				<Icon icon={DragIcon} />
			</Pressable>
		</View>
	);
	return (
		<View style={styles.row}>
			{isDragged && <View style={[styles.dragLayer, styles.dragShadow]} />}
			{isDragged && <View style={styles.dragLayer} />}
			<ListRow
				title={title}
				caption={getEntryCaption(entry)}
				leading={<Artwork item={entry.item} shape="portrait" width={44} />}
				actions={actions}
				hasDivider={false}
				isCompact
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { paddingVertical: theme.space(0.5) },
	dragLayer: {
		...StyleSheet.absoluteFillObject,
		marginHorizontal: theme.space(1),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	dragShadow: {
		backgroundColor: theme.colors.background,
		boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
	},
	actions: { flexDirection: "row", marginRight: -theme.space(1) },
	handle: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
}));
