CREATE TABLE `drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`project_id` text,
	`changes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`last` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `revisions` SELECT coalesce(max(`seq`), 0) FROM `projects`;--> statement-breakpoint
CREATE TABLE `__new_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`folded_name` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
-- db/migrations/search-text.ts fills in the keys, and the searched text of the projects.
INSERT INTO `__new_categories` SELECT `id`, `name`, char(10) || `id`, '', `created_at` FROM `categories` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `categories`;--> statement-breakpoint
ALTER TABLE `__new_categories` RENAME TO `categories`;--> statement-breakpoint
CREATE UNIQUE INDEX `categories_key_unique` ON `categories` (`key`);--> statement-breakpoint
CREATE TABLE `__new_projects` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`client_name` text,
	`category_id` text,
	`priority` text NOT NULL,
	`deadline` text NOT NULL,
	`reminder_offset_min` integer,
	`remind_at` integer,
	`reminded_at` integer,
	`notification_id` text,
	`completed_at` text,
	`deleted_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`revision` integer NOT NULL,
	`name_searched` text NOT NULL,
	`client_name_searched` text NOT NULL,
	`category_name_searched` text NOT NULL,
	`notes_searched` text NOT NULL,
	`notes` text NOT NULL,
	`done` integer GENERATED ALWAYS AS (completed_at is not null) VIRTUAL,
	`priority_order` integer GENERATED ALWAYS AS (case priority when 'urgent' then 0 when 'high' then 1 else 2 end) VIRTUAL,
	`search_text` text GENERATED ALWAYS AS (name_searched || char(10) || client_name_searched || char(10) || category_name_searched || char(10) || notes_searched) VIRTUAL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
INSERT INTO `__new_projects` SELECT
	`seq`, `id`, `name`, `client_name`, `category_id`, `priority`, `deadline`, `reminder_offset_min`,
	(unixepoch(`deadline`) - `reminder_offset_min` * 60) * 1000, NULL,
	`notification_id`, `completed_at`, `deleted_at`, `created_at`, `updated_at`,
	`seq`, '', '', '', '', `notes`
FROM `projects`;
--> statement-breakpoint
DROP TABLE `projects`;--> statement-breakpoint
ALTER TABLE `__new_projects` RENAME TO `projects`;--> statement-breakpoint
CREATE UNIQUE INDEX `projects_id_unique` ON `projects` (`id`);--> statement-breakpoint
CREATE INDEX `projects_by_deadline` ON `projects` (`done`,`deadline`,`seq`,`priority`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_by_priority` ON `projects` (`done`,`priority_order`,`deadline`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_by_update` ON `projects` (`updated_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_in_trash` ON `projects` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `projects_by_category` ON `projects` (`category_id`);--> statement-breakpoint
CREATE INDEX `projects_by_notification` ON `projects` (`notification_id`) WHERE notification_id is not null;--> statement-breakpoint
CREATE INDEX `projects_in_summary` ON `projects` (`deadline`) WHERE completed_at is null and deleted_at is null and remind_at is not null;--> statement-breakpoint
CREATE INDEX `projects_by_client` ON `projects` (`client_name`,`updated_at`) WHERE deleted_at is null and client_name is not null;--> statement-breakpoint
CREATE INDEX `projects_search` ON `projects` (`revision`,`deleted_at`,`done`,`deadline`,`seq`,`priority`,`priority_order`,`updated_at`,`category_id`,`name_searched`,`client_name_searched`,`category_name_searched`,`search_text`);--> statement-breakpoint
CREATE INDEX `projects_by_reminder` ON `projects` (`remind_at`) WHERE completed_at is null and deleted_at is null and remind_at is not null;--> statement-breakpoint
ALTER TABLE `settings` ADD `off_by_refusal` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `summary_enabled` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `summary_times` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `sort` text DEFAULT 'deadline' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `wipe_pending` integer DEFAULT false NOT NULL;