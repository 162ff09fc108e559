import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEngineOptions } from "~/components/playback/engine-options";
import { OptionSheet } from "~/components/sheet/option-sheet";
import type { PlayerProps } from "../player-props";

export function EngineSheet({ session, video }: PlayerProps): ReactNode {
	const { t } = useTranslation();
	return (
		<OptionSheet
			title={t("player.engine.title")}
			options={getEngineOptions()}
			value={video.engineKind}
			onChange={(kind) => kind !== video.engineKind && session.switchEngine(kind)}
		/>
	);
}
