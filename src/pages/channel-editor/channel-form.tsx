import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactNode } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ErrorState } from "~/components/error-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { MediaListRowSkeleton } from "~/components/media/media-list-row-skeleton";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { channelNameSchema } from "~/domain/channels/channels";
import type { ChannelDraft } from "~/models/channel";
import type { MediaEntry } from "~/models/media-item";
import { BlockSkeleton } from "~/primitives/skeleton";
import { useInitialChannelDraft } from "~/queries/channels";

const SKELETON_KEYS = [0, 1, 2, 3];

const draftSchema = z.object({
	id: z.string(),
	name: channelNameSchema,
	excludeFinished: z.boolean(),
	excludeRecentlyStarted: z.boolean(),
	entries: z.custom<MediaEntry[]>(),
});

/** Loads the channel into a form of `ChannelDraft` values, then renders `children`. */
export function ChannelFormProvider({
	channelId,
	children,
}: PropsWithChildren<{ channelId: string }>): ReactNode {
	const { t } = useTranslation();
	const { data: initialDraft, error, refetch } = useInitialChannelDraft(channelId);
	if (initialDraft) {
		return <LoadedForm initialDraft={initialDraft}>{children}</LoadedForm>;
	}
	return (
		<Screen title={t("channels.edit")}>
			<ScreenScrollView>
				{error ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton />}
			</ScreenScrollView>
		</Screen>
	);
}

function FormSkeleton(): ReactNode {
	return (
		<DetailColumn>
			<DetailColumn hasMargins>
				<BlockSkeleton height={64} />
			</DetailColumn>
			{SKELETON_KEYS.map((key) => (
				<MediaListRowSkeleton key={key} shape="portrait" artworkWidth={44} />
			))}
		</DetailColumn>
	);
}

function LoadedForm({
	initialDraft,
	children,
}: PropsWithChildren<{ initialDraft: ChannelDraft }>): ReactNode {
	const form = useForm({ resolver: zodResolver(draftSchema), defaultValues: initialDraft });
	return <FormProvider {...form}>{children}</FormProvider>;
}

export function useDraftEntries(): [
	entries: MediaEntry[],
	setEntries: (entries: MediaEntry[]) => void,
] {
	const { field } = useController<ChannelDraft, "entries">({ name: "entries" });
	return [field.value, field.onChange];
}
