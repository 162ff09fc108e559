CREATE TABLE `folder_content_types` (
	`source_id` text NOT NULL,
	`folder_path` text NOT NULL,
	`content_type` text NOT NULL,
	PRIMARY KEY(`source_id`, `folder_path`),
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
