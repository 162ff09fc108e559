import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SourceFormPage } from "~/pages/source-form/source-form-page";

export default function SourceFormRoute(): ReactNode {
	const { type, sourceId } = useLocalSearchParams<{ type: string; sourceId?: string }>();
	return <SourceFormPage type={type} sourceId={sourceId} />;
}
