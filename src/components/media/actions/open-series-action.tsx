import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { SeriesIcon } from "~/primitives/icons";
import { openSeries } from "../media-navigation";

export function OpenSeriesAction({ seriesId }: { seriesId: string }): ReactNode {
	const { t } = useTranslation();
	const isSeriesOpen = usePathname() === `/series/${seriesId}`;
	if (isSeriesOpen) {
		return null;
	}
	return (
		<ActionRow
			icon={SeriesIcon}
			label={t("media.goToSeries")}
			onPress={() => openSeries(seriesId)}
		/>
	);
}
