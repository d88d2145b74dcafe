CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`kind` text NOT NULL,
	`mime_type` text NOT NULL,
	`bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`duration_ms` integer,
	`recorded_at` text NOT NULL,
	`upload_state` text NOT NULL,
	`draft_key` text,
	`local_path` text,
	`remote_key` text,
	`sequence` integer,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer,
	`last_error` text,
	`last_opened_at` integer
);
--> statement-breakpoint
CREATE INDEX `attachments_by_parent` ON `attachments` (`parent_id`);--> statement-breakpoint
CREATE INDEX `attachments_by_user` ON `attachments` (`user_id`,`upload_state`);--> statement-breakpoint
CREATE TABLE `device_users` (
	`user_id` text PRIMARY KEY NOT NULL,
	`user` text NOT NULL,
	`revision` text NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	`values` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`user_id` text NOT NULL,
	`enclosure_id` text,
	`subject_id` text,
	`date` text,
	`occurred_at` integer NOT NULL,
	`chain_id` text NOT NULL,
	`is_void` integer NOT NULL,
	`is_out_of_range` integer NOT NULL,
	`is_current` integer NOT NULL,
	`sequence` integer,
	`received_at` integer,
	`version` integer,
	`pending_check` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_id_unique` ON `entries` (`id`);--> statement-breakpoint
CREATE INDEX `entries_by_chain` ON `entries` (`chain_id`);--> statement-breakpoint
CREATE INDEX `entries_by_kind` ON `entries` (`kind`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `entries_by_enclosure` ON `entries` (`enclosure_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `checklist_entries_by_date` ON `entries` (`date`,`enclosure_id`) WHERE date is not null;--> statement-breakpoint
CREATE INDEX `current_readings` ON `entries` (`enclosure_id`,`subject_id`,`occurred_at`) WHERE kind = 'reading' and is_current = 1;--> statement-breakpoint
CREATE INDEX `current_out_of_range_readings` ON `entries` (`enclosure_id`,`subject_id`,`occurred_at`) WHERE is_out_of_range = 1 and is_current = 1;--> statement-breakpoint
CREATE INDEX `entries_by_pending_check` ON `entries` (`pending_check`,`user_id`) WHERE pending_check is not null;--> statement-breakpoint
CREATE TABLE `entry_animals` (
	`entry_id` text NOT NULL,
	`animal_id` text NOT NULL,
	`protocol_id` text NOT NULL,
	`occurred_at` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `animal_id`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_animals_by_animal` ON `entry_animals` (`animal_id`,`protocol_id`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `facility_reference` (
	`id` integer PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_synced_at` integer,
	`last_pruned_at` integer
);
--> statement-breakpoint
CREATE TABLE `history_downloads` (
	`enclosure_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`position` integer NOT NULL,
	`queued_at` integer NOT NULL,
	`state` text DEFAULT 'local' NOT NULL,
	`is_rejected` integer DEFAULT false NOT NULL,
	`may_be_on_server` integer DEFAULT false NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`last_attempt_at` integer,
	`next_attempt_at` integer,
	`last_error` text,
	`error_detail` text,
	`conflict` text,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outbox_by_user` ON `outbox` (`user_id`,`position`);