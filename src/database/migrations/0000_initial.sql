CREATE TABLE `channel_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`channel_id` text NOT NULL,
	`media_id` text NOT NULL,
	`order` integer NOT NULL,
	FOREIGN KEY (`channel_id`) REFERENCES `channels`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `channel_entries_by_order` ON `channel_entries` (`channel_id`,`order`);--> statement-breakpoint
CREATE UNIQUE INDEX `channel_entries_by_media` ON `channel_entries` (`media_id`,`channel_id`);--> statement-breakpoint
CREATE TABLE `channels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`exclude_finished` integer DEFAULT false NOT NULL,
	`exclude_recently_started` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloads` (
	`id` text PRIMARY KEY NOT NULL,
	`media_id` text NOT NULL,
	`state` text NOT NULL,
	`bytes_done` integer DEFAULT 0 NOT NULL,
	`bytes_total` integer,
	`local_path` text,
	`error` text,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `downloads_by_media` ON `downloads` (`media_id`);--> statement-breakpoint
CREATE TABLE `favourites` (
	`media_id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pinned_folders` (
	`media_id` text PRIMARY KEY NOT NULL,
	`order` integer NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `media_items` (
	`id` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`key` text NOT NULL,
	`revision` text NOT NULL,
	`remote_id` text,
	`path` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	`overview` text,
	`year` integer,
	`duration_sec` integer,
	`series_id` text,
	`season` integer,
	`episode` integer,
	`poster_path` text,
	`backdrop_path` text,
	`blurhash` text,
	`formats` text NOT NULL,
	`parent_id` text,
	`added_at` integer NOT NULL,
	`needs_probe` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`series_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`parent_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_items_by_key` ON `media_items` (`source_id`,`key`);--> statement-breakpoint
CREATE INDEX `media_items_by_name` ON `media_items` (`source_id`,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `media_items_by_series` ON `media_items` (`series_id`,`season`,`episode`);--> statement-breakpoint
CREATE INDEX `media_items_by_parent` ON `media_items` (`parent_id`);--> statement-breakpoint
CREATE INDEX `media_items_to_probe` ON `media_items` (`source_id`) WHERE needs_probe = 1;--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`media_id` text NOT NULL,
	`name` text NOT NULL,
	`time_sec` real NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bookmarks_by_media` ON `bookmarks` (`media_id`,`time_sec`);--> statement-breakpoint
CREATE TABLE `playback_states` (
	`media_id` text PRIMARY KEY NOT NULL,
	`position_sec` real NOT NULL,
	`completed` integer NOT NULL,
	`last_played_at` integer NOT NULL,
	`started_at` integer NOT NULL,
	`sync_pending` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playback_states_by_recency` ON `playback_states` (`completed`,`last_played_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_player` text NOT NULL,
	`thumb_interval_sec` integer NOT NULL,
	`intro_sec` integer NOT NULL,
	`outro_sec` integer NOT NULL,
	`autoplay_next_episode` integer NOT NULL,
	`background_audio` integer NOT NULL,
	`subtitle_size` text NOT NULL,
	`preferred_audio_language` text,
	`preferred_subtitle_language` text,
	`download_on_wifi_only` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imported_files` (
	`name` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`storage_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`imported_at` integer NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`base_url` text,
	`username` text,
	`server_user_id` text,
	`keychain_key` text,
	`folder_bookmark` text,
	`status` text DEFAULT 'ok' NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `fonts` (
	`id` text PRIMARY KEY NOT NULL,
	`family` text NOT NULL,
	`file_path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subtitle_prefs` (
	`media_id` text PRIMARY KEY NOT NULL,
	`primary_track` text,
	`secondary_track` text,
	`offset_ms` integer DEFAULT 0 NOT NULL,
	`loop_a` real,
	`loop_b` real,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
