import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { EmptyState } from "~/components/empty-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import { ChannelIcon } from "~/primitives/icons";
import { useDraftEntries } from "./channel-form";
import { EditorHeader } from "./editor-header";
import { EntryRow } from "./entry-row";

/** Replaces the library's fade: a dragged row draws its own background. */
const CELL_ANIMATIONS = { opacity: 1 };

export function EntryList(): ReactNode {
	const { t } = useTranslation();
	const [entries, setEntries] = useDraftEntries();
	// The list starts below the header, so that a row dragged to its top edge stays visible.
	const { paddingTop: headerHeight, ...contentStyle } =
		useScreenScrollProps().contentContainerStyle ?? {};

	function moveEntry(fromIndex: number, toIndex: number): void {
		if (toIndex >= 0 && toIndex < entries.length) {
			setEntries(reorderItems(entries, fromIndex, toIndex));
			AccessibilityInfo.announceForAccessibility(
				t("channels.editor.moved", { position: toIndex + 1, total: entries.length }),
			);
		}
	}

	return (
		<ReorderableList
			data={entries}
			keyExtractor={({ item }) => item.id}
			style={{ marginTop: headerHeight }}
			contentContainerStyle={contentStyle}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			cellAnimations={CELL_ANIMATIONS}
			shouldUpdateActiveItem
			onReorder={({ from, to }) => moveEntry(from, to)}
			ListHeaderComponent={<EditorHeader />}
			ListEmptyComponent={
				<EmptyState
					icon={ChannelIcon}
					title={t("channels.empty.title")}
					message={t("channels.empty.message")}
				/>
			}
			renderItem={({ item: entry, index }) => (
				<DetailColumn>
					<EntryRow
						entry={entry}
						onMove={(indexOffset) => moveEntry(index, index + indexOffset)}
						onRemove={() => setEntries(entries.filter((other) => other !== entry))}
					/>
				</DetailColumn>
			)}
		/>
	);
}
