import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
	clamp,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { FeedSlot } from "~/domain/feed/player-pool";
import { getSnapIndex } from "./snap-index";

const ACTIVATION_DISTANCE = 12;
/** A drag this far sideways belongs to the seek bar or to the system's back gesture. */
const FAILURE_DISTANCE = 24;
const OVERSCROLL_PAGES = 0.06;
const SNAP_SPRING = { mass: 1, stiffness: 420, damping: 40, overshootClamping: true };
const VIEWPORT = { flex: 1, overflow: "hidden" } as const;
const PAGE_FRAME = { position: "absolute", width: "100%" } as const;

interface PagerProps extends PropsWithChildren {
	currentIndex: number;
	slots: FeedSlot[];
	renderSlot(slot: FeedSlot): ReactNode;
	/** Called on release, before the page has settled. */
	onPageChange(pageIndex: number): void;
}

/** Moves full-screen pages vertically on the UI thread. `children` stay fixed above them. */
export function Pager({
	currentIndex,
	slots,
	renderSlot,
	onPageChange,
	children,
}: PagerProps): ReactNode {
	const { height } = useWindowDimensions();
	const scrollPosition = useSharedValue(currentIndex);
	const pageIndexes = slots.filter((slot) => slot.page).map((slot) => slot.pageIndex);
	const minIndex = Math.min(...pageIndexes);
	const maxIndex = Math.max(...pageIndexes);

	useEffect(() => {
		scrollPosition.set(withSpring(currentIndex, SNAP_SPRING));
	}, [currentIndex, scrollPosition]);

	const pan = usePanGesture({
		activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		failOffsetX: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
		onUpdate: ({ changeY }) => {
			"worklet";
			const position = scrollPosition.get() - changeY / height;
			scrollPosition.set(clamp(position, minIndex - OVERSCROLL_PAGES, maxIndex + OVERSCROLL_PAGES));
		},
		onDeactivate: ({ translationY, velocityY, canceled }) => {
			"worklet";
			const swipe = {
				scrollPosition: scrollPosition.get(),
				distance: -translationY / height,
				velocityPerSec: -velocityY / height,
			};
			const targetIndex = canceled
				? currentIndex
				: clamp(getSnapIndex(swipe, currentIndex), minIndex, maxIndex);
			scheduleOnRN(onPageChange, targetIndex);
			scrollPosition.set(
				withSpring(targetIndex, { ...SNAP_SPRING, velocity: swipe.velocityPerSec }),
			);
		},
	});

	return (
		<GestureDetector gesture={pan}>
			<View style={VIEWPORT}>
				{slots.map((slot) => (
					<PageFrame
						key={slot.slotIndex}
						pageIndex={slot.pageIndex}
						scrollPosition={scrollPosition}
						isCurrent={slot.pageIndex === currentIndex}
					>
						{renderSlot(slot)}
					</PageFrame>
				))}
				{children}
			</View>
		</GestureDetector>
	);
}

interface PageFrameProps extends PropsWithChildren {
	pageIndex: number;
	scrollPosition: SharedValue<number>;
	isCurrent: boolean;
}

function PageFrame({ pageIndex, scrollPosition, isCurrent, children }: PageFrameProps): ReactNode {
	const { height } = useWindowDimensions();
	const translation = useAnimatedStyle(() => ({
		transform: [{ translateY: (pageIndex - scrollPosition.get()) * height }],
	}));
	return (
		<Animated.View
			testID={isCurrent ? "current-page" : "adjacent-page"}
			aria-hidden={!isCurrent}
			style={[PAGE_FRAME, { height }, translation]}
		>
			{children}
		</Animated.View>
	);
}
