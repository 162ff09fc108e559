import { type ComponentRef, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { SPECIALS_SEASON } from "~/models/media-item";
import { Chip } from "~/primitives/chip";

const MIN_CHIP_WIDTH = 96;
/** Keeps the previous chip in view when the row scrolls to the selected one. */
const SELECTED_CHIP_INSET = 1.5 * MIN_CHIP_WIDTH;

interface SeasonChipsProps {
	seasons: (number | null)[];
	selectedSeason: number | null;
	onSelect(season: number | null): void;
}

export function SeasonChips({ seasons, selectedSeason, onSelect }: SeasonChipsProps): ReactNode {
	const { t } = useTranslation();
	const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

	function getLabel(season: number | null): string {
		if (season === null) {
			return t("library.series.noSeason");
		}
		return season === SPECIALS_SEASON
			? t("library.series.specials")
			: t("library.series.season", { season });
	}

	function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
		const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_INSET);
		scrollRef.current?.scrollTo({ x, animated: false });
	}

	return (
		<DetailColumn>
			<ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
				<View role="radiogroup" aria-label={t("library.series.seasons")} style={styles.chips}>
					{seasons.map((season) => (
						<View
							key={String(season)}
							onLayout={season === selectedSeason ? scrollToChip : undefined}
							style={styles.chip}
						>
							<Chip
								label={getLabel(season)}
								isSelected={season === selectedSeason}
								onPress={() => onSelect(season)}
							/>
						</View>
					))}
				</View>
			</ScrollView>
		</DetailColumn>
	);
}

const styles = StyleSheet.create((theme) => ({
	chips: {
		flexDirection: "row",
		gap: theme.space(1),
		paddingHorizontal: theme.screenMargin,
		paddingVertical: theme.space(0.5),
	},
	chip: { minWidth: MIN_CHIP_WIDTH },
}));
