import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "~/components/error-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { BlockSkeleton } from "~/primitives/skeleton";
import { useSource } from "~/queries/sources";
import { LinkForm } from "./link/link-form";
import { MediaServerForm } from "./media-server/media-server-form";
import { SmbForm } from "./smb/smb-form";
import type { SourceFormProps } from "./use-source-form";
import { WebDavForm } from "./webdav/webdav-form";

/** Adds a source of `type`, or edits the source with `sourceId`. */
export function SourceFormPage({ type, sourceId }: { type: string; sourceId?: string }): ReactNode {
	return sourceId ? <StoredSourceForm sourceId={sourceId} /> : <FormOfType type={type} />;
}

function StoredSourceForm({ sourceId }: { sourceId: string }): ReactNode {
	const { t } = useTranslation();
	const { data: source, error, refetch } = useSource(sourceId);
	if (source) {
		return <FormOfType type={source.type} source={source} />;
	}
	return (
		<Screen title={t("common.edit")}>
			<ScreenScrollView>
				{error ? (
					<ErrorState error={error} onRetry={refetch} />
				) : (
					<DetailColumn hasMargins>
						<BlockSkeleton />
						<BlockSkeleton />
						<BlockSkeleton />
					</DetailColumn>
				)}
			</ScreenScrollView>
		</Screen>
	);
}

function FormOfType({ type, source }: SourceFormProps & { type: string }): ReactNode {
	switch (type) {
		case "server_a":
		case "server_b":
			return <MediaServerForm source={source} initialType={type} />;
		case "smb":
			return <SmbForm source={source} />;
		case "webdav":
			return <WebDavForm source={source} />;
		case "link":
			return <LinkForm />;
		default:
			return <Redirect href="/add-source" />;
	}
}
