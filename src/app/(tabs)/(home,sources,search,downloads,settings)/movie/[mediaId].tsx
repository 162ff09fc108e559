import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MoviePage } from "~/pages/movie/movie-page";

export default function MovieRoute(): ReactNode {
	const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
	return <MoviePage mediaId={mediaId} />;
}
