import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import { SectionHeader } from "~/components/section-header";
import type { DownloadGroup, DownloadOverview } from "~/domain/downloads/download-overview";
import type { DownloadEntry } from "~/models/media-item";
import { QueueRow, SeriesRow, VideoRow } from "./download-rows";
import { StorageCard } from "./storage-card";

type ListItem =
	| { type: "header"; section: "queue" | "finished" }
	| { type: "queued" | "video"; entry: DownloadEntry }
	| ({ type: "series"; isExpanded: boolean } & DownloadGroup);

export function DownloadList({ overview }: { overview: DownloadOverview }): ReactNode {
	const { t } = useTranslation();
	const scrollProps = useScreenScrollProps();
	const [expandedSeriesId, setExpandedSeriesId] = useState<string | null>(null);

	function renderItem({ item }: { item: ListItem }): ReactElement {
		switch (item.type) {
			case "header":
				return (
					<View style={styles.header}>
						<SectionHeader title={t(`downloads.sections.${item.section}`)} />
					</View>
				);
			case "queued":
				return <QueueRow entry={item.entry} />;
			case "video":
				return <VideoRow entry={item.entry} />;
			case "series":
				return (
					<SeriesRow
						group={item}
						isExpanded={item.isExpanded}
						onToggle={() => setExpandedSeriesId(item.isExpanded ? null : item.entry.item.id)}
					/>
				);
		}
	}

	return (
		<FlashList
			{...scrollProps}
			data={[...listQueueItems(overview), ...listFinishedItems(overview, expandedSeriesId)]}
			keyExtractor={(item) => (item.type === "header" ? item.section : item.entry.item.id)}
			getItemType={(item) => item.type}
			maintainVisibleContentPosition={{ disabled: true }}
			ListHeaderComponent={<StorageCard />}
			renderItem={renderItem}
		/>
	);
}

function listQueueItems({ queue }: DownloadOverview): ListItem[] {
	const items = queue.map((entry): ListItem => ({ type: "queued", entry }));
	return items.length > 0 ? [{ type: "header", section: "queue" }, ...items] : [];
}

function listFinishedItems(
	{ groups }: DownloadOverview,
	expandedSeriesId: string | null,
): ListItem[] {
	const items = groups.flatMap((group): ListItem[] => {
		const videoItems = group.videos.map((entry): ListItem => ({ type: "video", entry }));
		if (group.entry.item.kind !== "series") {
			return videoItems;
		}
		const isExpanded = group.entry.item.id === expandedSeriesId;
		return [{ ...group, type: "series", isExpanded }, ...(isExpanded ? videoItems : [])];
	});
	return items.length > 0 ? [{ type: "header", section: "finished" }, ...items] : [];
}

const styles = StyleSheet.create((theme) => ({
	header: { paddingTop: theme.space(1.5) },
}));
