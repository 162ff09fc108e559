import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "~/components/sheet/option-sheet";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { formatTimecode } from "~/translations/format-text";
import { useChapterIndex, useTimeline } from "../use-timeline";
import { MessageSheet } from "./message-sheet";

export function ChaptersSheet({ video }: { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const { chapters } = useTimeline(video);
	const currentIndex = useChapterIndex(video);

	if (chapters.length === 0) {
		return <MessageSheet title={t("player.chapters.title")} message={t("player.chapters.none")} />;
	}
	return (
		<OptionSheet
			title={t("player.chapters.title")}
			options={chapters.map(({ title, startSec }, index) => ({
				value: index,
				label: title || t("player.chapters.numbered", { number: index + 1 }),
				caption: formatTimecode(startSec),
			}))}
			value={currentIndex}
			onChange={(index) => video.engine.seek(chapters[index]?.startSec ?? 0)}
		/>
	);
}
