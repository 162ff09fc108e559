import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEngineState } from "~/components/playback/use-engine-state";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { Stepper } from "~/components/stepper";
import type { PlaybackEngine } from "~/services/playback-engine";
import { formatRate } from "../player-text";

const RATE_RANGE = { min: 0.5, max: 3, step: 0.05 };
const RATE_PRESETS = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3];

export function SpeedSheet({ engine }: { engine: PlaybackEngine }): ReactNode {
	const { t } = useTranslation();
	const rate = useEngineState(engine, (snapshot) => snapshot.rate);
	return (
		<SheetBody title={t("player.speed.title")}>
			<SheetSection>
				<Stepper
					label={t("player.speed.title")}
					value={rate}
					range={RATE_RANGE}
					presets={RATE_PRESETS}
					formatValue={formatRate}
					onChange={(value) => engine.setRate(value)}
				/>
			</SheetSection>
		</SheetBody>
	);
}
