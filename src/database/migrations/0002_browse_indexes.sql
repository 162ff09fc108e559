DROP INDEX `media_items_by_name`;--> statement-breakpoint
DROP INDEX `media_items_by_parent`;--> statement-breakpoint
CREATE INDEX `media_tiles_by_name` ON `media_items` (`source_id`,`sort_key`,`parent_id`,`kind`,`deleted_at`,`series_id`) WHERE iif(media_items.kind = 'episode', media_items.series_id is null, media_items.kind <> 'folder');--> statement-breakpoint
CREATE INDEX `media_tiles_by_date` ON `media_items` (`source_id`,`added_at`,`sort_key`,`parent_id`,`kind`,`deleted_at`) WHERE iif(media_items.kind = 'episode', media_items.series_id is null, media_items.kind <> 'folder');--> statement-breakpoint
CREATE INDEX `media_tiles_by_duration` ON `media_items` (`source_id`,`duration_sec`,`sort_key`,`parent_id`,`kind`,`deleted_at`) WHERE iif(media_items.kind = 'episode', media_items.series_id is null, media_items.kind <> 'folder');--> statement-breakpoint
CREATE INDEX `media_items_by_title` ON `media_items` (`sort_key`,`search_text`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `media_items_by_kind` ON `media_items` (`source_id`,`kind`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `media_items_by_parent` ON `media_items` (`parent_id`,`kind`,`deleted_at`,`series_id`);