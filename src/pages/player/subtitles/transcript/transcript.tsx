import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "~/components/search/search-field";
import { useSearchText } from "~/components/search/use-search-text";
import type { SelectedTrack } from "~/domain/subtitles/subtitle-state";
import { createTranscript, type TranscriptLine } from "~/domain/subtitles/transcript";
import { createSearchPattern, searchTranscripts } from "~/domain/subtitles/transcript-search";
import { Text } from "~/primitives/text";
import type { PlayerProps } from "../../player-props";
import { useSubtitleState } from "../use-subtitle-state";
import { TranscriptList } from "./transcript-list";
import { TranscriptMessage, TranscriptPlaceholder } from "./transcript-placeholder";

/** Shows the lines of the first text track. A search covers both tracks. */
export function Transcript({ session, video }: PlayerProps): ReactNode {
	const primary = useSubtitleState(session, "primary");
	const secondary = useSubtitleState(session, "secondary");
	const transcripts = [primary, secondary].map(listLines).filter((lines) => lines !== null);
	const isPartial = [primary, secondary].some((track) => track?.content && !track.isComplete);
	return transcripts.length === 0 ? (
		<TranscriptPlaceholder session={session} selection={secondary ?? primary} />
	) : (
		<SearchableTranscript
			session={session}
			video={video}
			transcripts={transcripts}
			isPartial={isPartial}
		/>
	);
}

function listLines(selection: SelectedTrack | null): TranscriptLine[] | null {
	const content = selection?.content;
	return content && content.format !== "pgs" ? createTranscript(content.cues) : null;
}

interface SearchableTranscriptProps extends PlayerProps {
	transcripts: TranscriptLine[][];
	isPartial: boolean;
}

function SearchableTranscript({
	session,
	video,
	transcripts,
	isPartial,
}: SearchableTranscriptProps): ReactNode {
	const { t } = useTranslation();
	const { inputText, searchText, setInputText } = useSearchText();
	const [allLines = []] = transcripts;
	const pattern = createSearchPattern(searchText);
	const lines = pattern ? searchTranscripts(transcripts, pattern) : allLines;
	return (
		<>
			<SearchField
				label={t("subtitles.transcript.search")}
				value={inputText}
				summary={
					pattern ? t("subtitles.transcript.matchCount", { count: lines.length }) : undefined
				}
				onChangeText={setInputText}
			/>
			{isPartial && (
				<Text variant="caption" color="secondaryText" align="center">
					{t("subtitles.transcript.partial")}
				</Text>
			)}
			{pattern && lines.length === 0 ? (
				<TranscriptMessage text={t("subtitles.transcript.noMatches", { query: searchText })} />
			) : (
				<TranscriptList
					// Each search starts at the top, and clearing it returns to the current line.
					key={searchText}
					session={session}
					video={video}
					lines={lines}
					allLines={allLines}
					pattern={pattern}
				/>
			)}
		</>
	);
}
