CREATE TABLE `added_subtitles` (
	`file_path` text PRIMARY KEY NOT NULL,
	`media_id` text NOT NULL,
	`file_name` text NOT NULL,
	`format` text NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `added_subtitles_by_media` ON `added_subtitles` (`media_id`);--> statement-breakpoint
ALTER TABLE `fonts` ADD `file_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `fonts` ADD `names` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `subtitle_prefs` ADD `tracks_chosen_at` integer;