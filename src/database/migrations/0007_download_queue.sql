ALTER TABLE `downloads` ADD `is_paused_by_user` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `downloads` ADD `version_id` text;--> statement-breakpoint
ALTER TABLE `downloads` ADD `delivery` text DEFAULT 'original' NOT NULL;--> statement-breakpoint
ALTER TABLE `downloads` ADD `revision` text;