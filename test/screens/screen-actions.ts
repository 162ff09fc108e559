import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus, type Role } from "react-native";

export async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
	await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitForm(
	textByLabel: Record<string, string>,
	buttonName: string,
): Promise<void> {
	for (const [label, text] of Object.entries(textByLabel)) {
		await enterText(label, text);
	}
	await pressByRole("button", buttonName);
}

/** Returns a function that sends a state to every `AppState` listener added after this call. */
export function createAppStateEmitter(): (state: AppStateStatus) => Promise<void> {
	const addListener = jest.mocked(AppState.addEventListener).mockClear();
	return async (state) => {
		for (const [, listener] of [...addListener.mock.calls]) {
			await act(() => listener(state));
		}
	};
}

/** FlashList moves its cells without reordering them, so only their `index` gives the order. */
function getListIndex(element): number {
	return element.props.index ?? getListIndex(element.parent);
}

/** Waits until the focused screen's tiles have `expectedTitles`, in that order. */
export async function expectTileTitles(expectedTitles: string[]): Promise<void> {
	await waitFor(() => {
		const labels = screen
			.getAllByTestId("media-tile")
			.toSorted((first, second) => getListIndex(first) - getListIndex(second))
			.map((tile) => tile.props.accessibilityLabel);
		expect(labels.map((label) => label.split(",")[0])).toEqual(expectedTitles);
	});
}
