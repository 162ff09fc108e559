import type { ReactNode } from "react";
import { RefreshControl, type ViewProps } from "react-native";
import { syncAllSources } from "~/domain/sync/automatic-sync";
import { syncSource } from "~/domain/sync/sync-source";
import { useWorkflow } from "~/queries/use-workflow";
import { useTheme } from "~/theme/use-theme";
import { useScreenScrollProps } from "./screen/screen-scroll";

/** On Android, a scroll view passes itself to its refresh control through `children` and `style`. */
interface SyncRefreshControlProps extends Pick<ViewProps, "children" | "style"> {
	/** Defaults to all sources. */
	sourceId?: string;
}

/** Pull to refresh, for the `refreshControl` prop of a list inside `Screen`. */
export function SyncRefreshControl({ sourceId, ...viewProps }: SyncRefreshControlProps): ReactNode {
	const { colors } = useTheme();
	const { contentContainerStyle } = useScreenScrollProps();
	const sync = useWorkflow((context) =>
		sourceId === undefined ? syncAllSources(context) : syncSource(context, sourceId),
	);
	return (
		<RefreshControl
			{...viewProps}
			refreshing={sync.isPending}
			onRefresh={() => sync.mutate()}
			progressViewOffset={Number(contentContainerStyle?.paddingTop ?? 0)}
			tintColor={colors.text}
			colors={[colors.onFill]}
			progressBackgroundColor={colors.fill}
		/>
	);
}
