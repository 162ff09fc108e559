import "./configure-i18next";
import { describe, expect, it } from "vitest";
import {
	formatChannelLayout,
	formatCodecName,
	formatEpisodeNumber,
	formatFileSize,
	formatLanguageName,
	formatResolution,
} from "./format-media";

describe("formatFileSize", () => {
	it("uses decimal units", () => {
		expect(formatFileSize(14_200_000_000)).toBe("14.2 GB");
	});
});

describe("formatResolution", () => {
	it.each([
		[3840, 1600, "4K"],
		[1916, 800, "1080p"],
		[1440, 1080, "1080p"],
		[1080, 1920, "1080p"],
		[720, 576, "576p"],
		[null, null, null],
	])("formats %s×%s as %s", (width, height, expected) => {
		expect(formatResolution({ width, height })).toBe(expected);
	});
});

describe("formatCodecName", () => {
	it.each([
		["h264", "H.264"],
		["hevc", "HEVC"],
		["pcm_s16le", "PCM"],
	])("formats %s as %s", (codec, expected) => {
		expect(formatCodecName(codec)).toBe(expected);
	});
});

describe("formatLanguageName", () => {
	it.each([
		["de", "German"],
		["ger", "German"],
		["DEU", "German"],
		["pt-BR", "Portuguese"],
		["spa", "Spanish"],
		["el", "Greek"],
		["und", null],
		["forced", null],
		[null, null],
	])("formats %s as %s", (tag, expected) => {
		expect(formatLanguageName(tag)).toBe(expected);
	});
});

describe("formatChannelLayout", () => {
	it.each([
		[1, "mono"],
		[2, "stereo"],
		[4, "4 channels"],
		[6, "5.1"],
	])("formats channelCount=%i as %s", (channelCount, expected) => {
		expect(formatChannelLayout(channelCount)).toBe(expected);
	});
});

describe("formatEpisodeNumber", () => {
	it.each([
		[2, 4, "S2 E4"],
		[null, 1071, "E1071"],
		[0, 2, "Special 2"],
		[1, null, null],
	])("formats season=%s episode=%s as %s", (season, episode, expected) => {
		expect(formatEpisodeNumber({ season, episode })).toBe(expected);
	});
});
