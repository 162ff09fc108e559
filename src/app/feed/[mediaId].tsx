import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { feedScopeSchema } from "~/models/feed-scope";
import { SwipeFeedPage } from "~/pages/feed/swipe-feed-page";

export default function FeedRoute(): ReactNode {
	const { mediaId, ...scopeParams } = useLocalSearchParams<{ mediaId: string }>();
	const { data: scope } = feedScopeSchema.safeParse(scopeParams);
	return scope ? (
		<SwipeFeedPage firstId={mediaId} scope={scope} />
	) : (
		<Redirect href={`/player/${mediaId}`} />
	);
}
