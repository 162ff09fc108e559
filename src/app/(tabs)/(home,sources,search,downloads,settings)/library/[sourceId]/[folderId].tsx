import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LibraryPage } from "~/pages/library/library-page";

export default function FolderRoute(): ReactNode {
	const { sourceId, folderId } = useLocalSearchParams<{ sourceId: string; folderId: string }>();
	return <LibraryPage key={folderId} location={{ sourceId, folderId }} />;
}
