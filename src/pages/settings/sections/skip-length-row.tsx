import { t } from "i18next";
import { type ReactNode, useState } from "react";
import { ValueRow } from "~/components/option-row";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { Stepper } from "~/components/stepper";
import type { SkipRange } from "~/models/timeline";
import { Text } from "~/primitives/text";
import { useSettingsUpdate } from "~/queries/settings";
import { useSheet } from "~/state/sheet";

const SKIP_LENGTHS = {
	intro: { range: { min: 0, max: 180, step: 5 }, presets: [0, 15, 30, 45, 60, 90, 120, 180] },
	outro: { range: { min: 0, max: 300, step: 5 }, presets: [0, 30, 60, 90, 120, 180, 240, 300] },
};

interface SkipLengthProps {
	kind: SkipRange["kind"];
	lengthSec: number;
}

function formatLength(seconds: number): string {
	return seconds === 0 ? t("common.off") : t("common.units.seconds", { seconds });
}

export function SkipLengthRow(props: SkipLengthProps): ReactNode {
	const { openSheet } = useSheet();
	return (
		<ValueRow
			title={t(`player.skip.${props.kind}`)}
			value={formatLength(props.lengthSec)}
			onPress={() => openSheet(<SkipLengthSheet {...props} />)}
		/>
	);
}

function SkipLengthSheet({ kind, lengthSec }: SkipLengthProps): ReactNode {
	const updateSettings = useSettingsUpdate();
	// Local state lets fast presses add up before the stored value has been read again.
	const [chosenSec, setChosenSec] = useState(lengthSec);
	const title = t(`player.skip.${kind}`);

	function saveLength(seconds: number): void {
		setChosenSec(seconds);
		updateSettings(kind === "intro" ? { introSec: seconds } : { outroSec: seconds });
	}

	return (
		<SheetBody title={title}>
			<SheetSection>
				<Text color="secondaryText">{t("player.settings.skipHint")}</Text>
				<Stepper
					{...SKIP_LENGTHS[kind]}
					label={title}
					value={chosenSec}
					formatValue={formatLength}
					onChange={saveLength}
				/>
			</SheetSection>
		</SheetBody>
	);
}
