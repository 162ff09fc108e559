import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { getSkipRanges } from "~/domain/playback/timeline";
import { playFrom } from "~/domain/playback/transport";
import { Button } from "~/primitives/button";
import { NextIcon } from "~/primitives/icons";
import { useSettings } from "~/queries/settings";
import { useTimeline } from "../use-timeline";

/** A seek can land slightly before its target, which must not show the button again. */
const END_MARGIN_SEC = 1;

/** Shown while playback is inside an intro or outro. */
export function SkipButton({ video }: { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const { engine, entry } = video;
	const timeline = useTimeline(video);
	const settings = useSettings();
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec);
	const ranges =
		durationSec === null
			? []
			: getSkipRanges({ timeline, item: entry.item, durationSec, settings });
	const range = useEngineState(engine, ({ positionSec }) =>
		ranges.find(
			({ startSec, endSec }) => positionSec >= startSec && positionSec < endSec - END_MARGIN_SEC,
		),
	);

	return (
		range && (
			<Button
				label={t(`player.skip.${range.kind}`)}
				icon={NextIcon}
				iconVariant="bold"
				iconPosition="end"
				onPress={() => playFrom(engine, range.endSec)}
			/>
		)
	);
}
