ALTER TABLE `sources` ADD `initial_name` text;--> statement-breakpoint
ALTER TABLE `sources` ADD `is_being_removed` integer DEFAULT false NOT NULL;