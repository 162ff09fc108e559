CREATE TABLE `pinned_sources` (
	`source_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dismissed_series` (
	`media_id` text PRIMARY KEY NOT NULL,
	`dismissed_at` integer NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `downloads` ADD `needs_extras` integer DEFAULT true NOT NULL;