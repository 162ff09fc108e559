import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEngineState } from "~/components/playback/use-engine-state";
import { OptionSheet } from "~/components/sheet/option-sheet";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { findChapterIndex } from "~/domain/playback/timeline";
import { formatTimecode } from "~/translations/format-text";
import { useTimeline } from "../use-timeline";
import { MessageSheet } from "./message-sheet";

export function ChaptersSheet({ video }: { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const { chapters } = useTimeline(video);
	const currentIndex = useEngineState(video.engine, ({ positionSec }) =>
		findChapterIndex(chapters, positionSec),
	);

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
