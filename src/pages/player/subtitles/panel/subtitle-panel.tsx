import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { TrackRole } from "~/domain/subtitles/track-selection";
import type { Rect } from "~/formats/geometry";
import { SegmentedControl } from "~/primitives/segmented-control";
import type { PlayerProps } from "../../player-props";
import { Transcript } from "../transcript/transcript";
import { LineControls } from "./line-controls";
import { PanelHeader } from "./panel-header";
import { PanelSheet } from "./panel-sheet";
import { TrackPicker } from "./track-picker";
import { TrackSettings } from "./track-settings";

/** A shorter panel shows the track settings and the transcript as two tabs. */
const MIN_COMBINED_HEIGHT = 500;
const TABS = ["tracks", "transcript"] as const;

interface SubtitlePanelProps extends PlayerProps {
	area: Rect;
	onClose(): void;
}

export function SubtitlePanel(props: SubtitlePanelProps): ReactNode {
	const { session, video, area, onClose } = props;
	const { t } = useTranslation();
	const [pickerRole, setPickerRole] = useState<TrackRole | null>(null);
	const closePicker = (): void => setPickerRole(null);
	return (
		<PanelSheet area={area} onClose={onClose}>
			{pickerRole ? (
				<>
					<PanelHeader
						title={t(`subtitles.picker.${pickerRole}`)}
						engine={video.engine}
						onBack={closePicker}
						onClose={onClose}
					/>
					<TrackPicker
						session={session}
						video={video}
						trackRole={pickerRole}
						onDone={closePicker}
					/>
				</>
			) : (
				<PanelOverview {...props} onOpenPicker={setPickerRole} />
			)}
		</PanelSheet>
	);
}

function PanelOverview({
	session,
	video,
	area,
	onClose,
	onOpenPicker,
}: SubtitlePanelProps & { onOpenPicker(role: TrackRole): void }): ReactNode {
	const { t } = useTranslation();
	const [tab, setTab] = useState<(typeof TABS)[number]>("tracks");
	const hasTabs = area.height / useWindowDimensions().fontScale < MIN_COMBINED_HEIGHT;
	// The search field and its results need all of the height that the keyboard leaves.
	const isTyping = useKeyboardState(({ isVisible }) => isVisible);
	const trackSettings = <TrackSettings session={session} onOpenPicker={onOpenPicker} />;
	const tabs = hasTabs && (
		<SegmentedControl
			label={t("subtitles.title")}
			options={TABS.map((value) => ({ value, label: t(`subtitles.tabs.${value}`) }))}
			value={tab}
			onChange={(value) => setTab(value)}
		/>
	);

	return (
		<>
			{!isTyping && (
				<PanelHeader
					title={t("subtitles.title")}
					tabs={tabs}
					engine={video.engine}
					onClose={onClose}
				/>
			)}
			{hasTabs && tab === "tracks" ? (
				<ScrollView>
					{trackSettings}
					<LineControls session={session} />
				</ScrollView>
			) : (
				<>
					{!isTyping && !hasTabs && trackSettings}
					{!isTyping && <LineControls session={session} />}
					<Transcript session={session} video={video} />
				</>
			)}
		</>
	);
}
