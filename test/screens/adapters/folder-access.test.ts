import { Directory, Paths } from "expo-file-system";
import { expoFileStorage } from "~/adapters/expo-file-storage";
import { expoFolderAccess } from "~/adapters/expo-folder-access";
import { folderAccessModule } from "~/adapters/folder-access-module";

jest.mock("expo-file-system", () => ({
	Directory: { pickDirectoryAsync: jest.fn() },
	Paths: { cache: "file:///cache", join: (...segments) => segments.join("/"), info: jest.fn() },
}));
jest.mock("~/adapters/folder-access-module", () => ({
	folderAccessModule: {
		createBookmark: async (uri) => `bookmark of ${uri}`,
		resolveBookmark: async (bookmark) => ({ uri: "file:///Films/", name: "Films", bookmark }),
		listChildren: jest.fn(),
	},
}));

describe("expoFolderAccess.pickFolder", () => {
	const pickDirectory = jest.mocked(Directory.pickDirectoryAsync);

	it("creates a bookmark of the picked directory", async () => {
		pickDirectory.mockResolvedValue({ uri: "file:///Films/" });

		expect(await expoFolderAccess.pickFolder()).toMatchObject({
			bookmark: "bookmark of file:///Films/",
		});
	});

	it.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
		"returns null for %s",
		async (code) => {
			pickDirectory.mockRejectedValue(Object.assign(new Error("Cancelled"), { code }));

			expect(await expoFolderAccess.pickFolder()).toBeNull();
		},
	);

	it("rejects with any other error", async () => {
		pickDirectory.mockRejectedValue(new Error("No view controller"));

		await expect(expoFolderAccess.pickFolder()).rejects.toThrow("No view controller");
	});
});

describe("expoFileStorage.listFiles", () => {
	it("lists the files of subdirectories", async () => {
		jest.mocked(Paths.info).mockReturnValue({ exists: true });
		jest
			.mocked(folderAccessModule.listChildren)
			.mockResolvedValueOnce([{ name: "item", isDirectory: true }])
			.mockResolvedValueOnce([
				{ name: "a.jpg", isDirectory: false, sizeBytes: 5, modifiedAtMs: 9 },
			]);

		expect(await expoFileStorage.listFiles("cache/sources")).toEqual([
			{ path: "cache/sources/item/a.jpg", sizeBytes: 5, modifiedAtMs: 9 },
		]);
	});

	it("lists no files for a missing directory", async () => {
		jest.mocked(Paths.info).mockReturnValue({ exists: false });

		expect(await expoFileStorage.listFiles("cache/sources")).toEqual([]);
	});
});
