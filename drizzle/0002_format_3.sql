CREATE UNIQUE INDEX `drafts_project_id_unique` ON `drafts` (`project_id`);--> statement-breakpoint
ALTER TABLE `projects` DROP COLUMN `reminded_at`;--> statement-breakpoint
ALTER TABLE `settings` DROP COLUMN `summary_times`;