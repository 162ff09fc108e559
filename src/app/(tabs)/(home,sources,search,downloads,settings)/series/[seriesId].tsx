import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SeriesPage } from "~/pages/series/series-page";

export default function SeriesRoute(): ReactNode {
	const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
	return <SeriesPage key={seriesId} seriesId={seriesId} />;
}
