import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { MoreButton } from "~/components/more-button";
import { SOURCE_ICONS } from "~/components/source-icons";
import type { SourceSummary } from "~/models/source";
import { IconTile } from "~/primitives/icon-tile";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { formatTimeAgo, joinCaptionParts } from "~/translations/format-text";
import { SourceActionSheet } from "./source-action-sheet";

export function SourceRow({ source }: { source: SourceSummary }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const openActionSheet = (): void => openSheet(<SourceActionSheet source={source} />);
	return (
		<ListRow
			title={source.name}
			caption={joinCaptionParts(
				t(`sources.types.${source.type}`),
				t("sources.videoCount", { count: source.videoCount }),
			)}
			leading={<IconTile icon={SOURCE_ICONS[source.type]} />}
			actions={<MoreButton name={source.name} onPress={openActionSheet} />}
			onPress={() => router.navigate(`/library/${source.id}`)}
			onLongPress={openActionSheet}
		>
			<Text variant="caption" color="secondaryText">
				{source.lastSyncAt
					? t("sources.syncedAgo", { timeAgo: formatTimeAgo(source.lastSyncAt) })
					: t("sources.neverSynced")}
			</Text>
		</ListRow>
	);
}
