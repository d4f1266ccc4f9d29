CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`folded_name` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_folded_name_unique` ON `categories` (`folded_name`);--> statement-breakpoint
CREATE TABLE `projects` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`client_name` text,
	`category_id` text,
	`priority` text NOT NULL,
	`deadline` text NOT NULL,
	`reminder_offset_min` integer,
	`notification_id` text,
	`completed_at` text,
	`deleted_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`signature_0` integer NOT NULL,
	`signature_1` integer NOT NULL,
	`signature_2` integer NOT NULL,
	`signature_3` integer NOT NULL,
	`signature_4` integer NOT NULL,
	`signature_5` integer NOT NULL,
	`signature_6` integer NOT NULL,
	`signature_7` integer NOT NULL,
	`marked_name` text NOT NULL,
	`folded_client` text NOT NULL,
	`folded_category` text NOT NULL,
	`notes` text NOT NULL,
	`folded_notes` text NOT NULL,
	`done` integer GENERATED ALWAYS AS (completed_at is not null) VIRTUAL,
	`priority_order` integer GENERATED ALWAYS AS (case priority when 'urgent' then 0 when 'high' then 1 else 2 end) VIRTUAL,
	`remind_at` integer GENERATED ALWAYS AS (case when completed_at is null and deleted_at is null then (unixepoch(deadline) - reminder_offset_min * 60) * 1000 end) VIRTUAL,
	`search_text` text GENERATED ALWAYS AS (replace(marked_name, char(1), '') || char(10) || folded_client || char(10) || folded_category || char(10) || folded_notes) VIRTUAL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_id_unique` ON `projects` (`id`);--> statement-breakpoint
CREATE INDEX `projects_by_deadline` ON `projects` (`done`,`deadline`,`seq`,`priority`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_by_priority` ON `projects` (`done`,`priority_order`,`deadline`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_by_update` ON `projects` (`updated_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_search` ON `projects` (`done`,`deadline`,`seq`,`priority`,`signature_0`,`signature_1`,`signature_2`,`signature_3`,`signature_4`,`signature_5`,`signature_6`,`signature_7`,`marked_name`,`folded_client`,`folded_category`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `projects_in_trash` ON `projects` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `projects_by_category` ON `projects` (`category_id`);--> statement-breakpoint
CREATE INDEX `projects_by_reminder` ON `projects` (`remind_at`) WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX `projects_by_notification` ON `projects` (`notification_id`) WHERE notification_id is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`schema_version` integer NOT NULL,
	`reminders_enabled` integer DEFAULT true NOT NULL,
	`default_reminder_offset_min` integer DEFAULT 1440,
	`permission_asked` integer DEFAULT false NOT NULL,
	`exact_alarms_offered` integer DEFAULT false NOT NULL
);
