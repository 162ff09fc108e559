const DIALOG_STYLE =
	"width: 260px; padding: 20px; border: 0; border-radius: 16px; font: 16px system-ui; color-scheme: light dark";
const BUTTON_STYLE =
	"display: block; width: 100%; min-height: 44px; margin-top: 8px; border: 0; border-radius: 8px; font: inherit; color: inherit; background: #8883";

/** Stands in for the system's folder picker. Resolves to the chosen label, or to null for Cancel. */
export function showFolderDialog(labels: string[]): Promise<string | null> {
	const dialog = document.createElement("dialog");
	dialog.style.cssText = DIALOG_STYLE;
	dialog.ariaLabel = "Choose a folder";
	dialog.append(dialog.ariaLabel);
	for (const label of [...labels, "Cancel"]) {
		const button = dialog.appendChild(document.createElement("button"));
		button.style.cssText = BUTTON_STYLE;
		button.textContent = label;
		button.addEventListener("click", () => dialog.close(label));
	}
	document.body.append(dialog);
	dialog.showModal();
	return new Promise((resolve) => {
		dialog.addEventListener("close", () => {
			dialog.remove();
			resolve(labels.includes(dialog.returnValue) ? dialog.returnValue : null);
		});
	});
}

/** Returns the files below a directory of the tester's computer, or none if they cancel. */
export function pickDirectoryFiles(): Promise<File[]> {
	const input = document.createElement("input");
	input.type = "file";
	input.webkitdirectory = true;
	input.click();
	return new Promise((resolve) => {
		input.addEventListener("change", () => resolve([...(input.files ?? [])]));
		input.addEventListener("cancel", () => resolve([]));
	});
}
