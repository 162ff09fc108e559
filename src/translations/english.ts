import about from "./en/about.json";
import bookmarks from "./en/bookmarks.json";
import channels from "./en/channels.json";
import common from "./en/common.json";
import downloads from "./en/downloads.json";
import errors from "./en/errors.json";
import feed from "./en/feed.json";
import home from "./en/home.json";
import imports from "./en/imports.json";
import library from "./en/library.json";
import links from "./en/links.json";
import media from "./en/media.json";
import mediaServer from "./en/media-server.json";
import player from "./en/player.json";
import settings from "./en/settings.json";
import smb from "./en/smb.json";
import sourceForm from "./en/source-form.json";
import sources from "./en/sources.json";
import subtitles from "./en/subtitles.json";

export const english = {
	about,
	bookmarks,
	channels,
	common,
	downloads,
	errors,
	feed,
	home,
	imports,
	library,
	links,
	media,
	mediaServer,
	player,
	settings,
	smb,
	sourceForm,
	sources,
	subtitles,
};
