CREATE TABLE `advances` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sharecropper_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `advances_by_sharecropper` ON `advances` (`sharecropper_id`,`deleted`,`kind`,`amount_paise`);--> statement-breakpoint
CREATE TABLE `agreements` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sharecropper_id` text NOT NULL,
	`terms` text NOT NULL,
	`pdf_local_uri` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `counterparties` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `crop_seasons` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_id` text NOT NULL,
	`crop_name` text NOT NULL,
	`season_name` text NOT NULL,
	`year` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`area_m_2` real
);
--> statement-breakpoint
CREATE INDEX `crop_seasons_by_field` ON `crop_seasons` (`field_id`);--> statement-breakpoint
CREATE TABLE `device_settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`crop_season_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`source` text NOT NULL,
	`quantity` real,
	`quantity_unit` text,
	`maund_kg` real,
	`unit_price_paise` integer,
	`deduction_paise` integer,
	`handled_by_sharecropper_id` text,
	`is_on_credit` integer NOT NULL,
	`counterparty_id` text,
	`split_group_id` text
);
--> statement-breakpoint
CREATE INDEX `entries_by_crop` ON `entries` (`crop_season_id`,`deleted`,`category`,`type`,`handled_by_sharecropper_id`,`amount_paise`);--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`) WHERE "entries"."deleted" = 0;--> statement-breakpoint
CREATE INDEX `entries_by_handler` ON `entries` (`handled_by_sharecropper_id`) WHERE "entries"."handled_by_sharecropper_id" is not null;--> statement-breakpoint
CREATE INDEX `entries_by_counterparty` ON `entries` (`counterparty_id`,`deleted`,`type`,`amount_paise`) WHERE "entries"."counterparty_id" is not null;--> statement-breakpoint
CREATE INDEX `entries_by_split_group` ON `entries` (`split_group_id`) WHERE "entries"."split_group_id" is not null;--> statement-breakpoint
CREATE TABLE `farm_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fields` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`survey_number` text,
	`area_m_2` real,
	`manual_area_m_2` real,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	`boundary` text
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`counterparty_id` text NOT NULL,
	`direction` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_by_counterparty` ON `payments` (`counterparty_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`kind` text NOT NULL,
	`title` text,
	`ref_id` text,
	`due_date` text NOT NULL,
	`first_due_date` text NOT NULL,
	`amount_paise` integer,
	`notify_days_before` integer NOT NULL,
	`repeat_interval_months` integer,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sharecroppers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`share_percent` real NOT NULL,
	`expense_rule` text NOT NULL,
	`category_expense_rules` text NOT NULL,
	`crop_season_ids` text NOT NULL,
	`status` text NOT NULL,
	`settlement_date` text,
	`settled_at` text,
	`settlement_snapshot` text,
	`carried_to_sharecropper_id` text,
	`id_photo_local_uri` text
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`queued_at` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`failure_reason` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`record_type`,`record_id`);--> statement-breakpoint
CREATE INDEX `sync_queue_by_status` ON `sync_queue` (`record_type`,`failure_reason`);