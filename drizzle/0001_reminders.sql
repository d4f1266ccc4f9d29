CREATE TABLE `drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`project_id` text,
	`changes` text NOT NULL
);
--> statement-breakpoint
DROP INDEX `projects_by_reminder`;--> statement-breakpoint
ALTER TABLE `projects` DROP COLUMN `remind_at`;--> statement-breakpoint
ALTER TABLE `projects` ADD `remind_at` integer;--> statement-breakpoint
ALTER TABLE `projects` ADD `reminded_at` integer;--> statement-breakpoint
UPDATE `projects` SET `remind_at` = (unixepoch(`deadline`) - `reminder_offset_min` * 60) * 1000 WHERE `reminder_offset_min` is not null;--> statement-breakpoint
CREATE INDEX `projects_in_summary` ON `projects` (`deadline`) WHERE completed_at is null and deleted_at is null and remind_at is not null;--> statement-breakpoint
CREATE INDEX `projects_by_client` ON `projects` (`client_name`,`updated_at`) WHERE deleted_at is null and client_name is not null;--> statement-breakpoint
CREATE INDEX `projects_by_reminder` ON `projects` (`remind_at`) WHERE completed_at is null and deleted_at is null and remind_at is not null;--> statement-breakpoint
ALTER TABLE `settings` ADD `off_by_refusal` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `summary_enabled` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `summary_times` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `sort` text DEFAULT 'deadline' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `wipe_pending` integer DEFAULT false NOT NULL;