import type { FlashListProps } from "@shopify/flash-list";

/** The default of 250 ms would report no row during a fling. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type PagedListProps = Pick<
	FlashListProps<unknown>,
	| "maintainVisibleContentPosition"
	| "keyboardDismissMode"
	| "viewabilityConfig"
	| "onViewableItemsChanged"
>;

/** Returns the props of a `FlashList` that loads the rows around its first visible one. */
export function getPagedListProps(
	setFirstVisibleIndex: (rowIndex: number) => void,
): PagedListProps {
	return {
		maintainVisibleContentPosition: { disabled: true },
		keyboardDismissMode: "on-drag",
		viewabilityConfig: VIEWABILITY_CONFIG,
		onViewableItemsChanged({ viewableItems: [firstVisible] }) {
			if (firstVisible) {
				setFirstVisibleIndex(firstVisible.index ?? 0);
			}
		},
	};
}
