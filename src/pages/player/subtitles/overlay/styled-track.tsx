import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { AssOverlayProps } from "~/components/subtitles/overlay-props";
import { AssOverlay } from "~/components/subtitles/overlays";
import { loadFontFiles } from "~/domain/subtitles/load-fonts";
import { listFontFamilies } from "~/formats/subtitles/ass/list-font-families";
import { useAppContext } from "~/state/app-context";
import type { PlayerProps } from "../../player-props";
import { useSubtitleState } from "../use-subtitle-state";

const NO_FONT_FILES: Uint8Array[] = [];

type StyledTrackProps = PlayerProps & Omit<AssOverlayProps, "fontFiles" | "onMissingFonts">;

/** Draws an ASS script, in the system font until its own fonts have loaded. */
export function StyledTrack({ session, video, ...overlayProps }: StyledTrackProps): ReactNode {
	const context = useAppContext();
	const { item } = video.entry;
	const attachedFonts = useSubtitleState(session, "fonts");
	const families = listFontFamilies(overlayProps.script);
	const { data: fontFiles, isFetching } = useQuery({
		queryKey: ["subtitleFonts", item.id, attachedFonts, families],
		queryFn: ({ signal }) =>
			loadFontFiles(context, {
				item,
				attachedFonts,
				families,
				signal,
				onFailure: ({ id, fileName }, error) =>
					session.subtitles.showNotice({ kind: "fileFailed", fileName: fileName ?? id, error }),
			}),
		placeholderData: keepPreviousData,
		// The files can be tens of megabytes, and the imported fonts can change before the next video.
		gcTime: 0,
	});

	function reportMissingFonts(missingFamilies: string[]): void {
		if (!isFetching) {
			session.subtitles.reportMissingFonts(missingFamilies);
		}
	}

	return (
		<AssOverlay
			{...overlayProps}
			fontFiles={fontFiles ?? NO_FONT_FILES}
			onMissingFonts={reportMissingFonts}
		/>
	);
}
