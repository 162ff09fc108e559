import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LibraryPage } from "~/pages/library/library-page";

export default function LibraryRoute(): ReactNode {
	const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
	return <LibraryPage key={sourceId} location={{ sourceId, folderId: null }} />;
}
