CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`is_pro` integer NOT NULL,
	`expires_at` text,
	`last_verified_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_batch_pages` (
	`batch_id` text NOT NULL,
	`type` text NOT NULL,
	`row_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` text NOT NULL,
	`record_count` integer NOT NULL,
	`reading_count` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`purchase_changes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`item_key` text NOT NULL,
	`kind` text NOT NULL,
	`cycle_id` text NOT NULL,
	`created_at` text NOT NULL,
	`read_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_by_alert` ON `notifications` (`vehicle_id`,`item_key`,`kind`,`cycle_id`);--> statement-breakpoint
CREATE TABLE `odometer_prompt` (
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scheduled_alerts` (
	`key` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`row_id` text NOT NULL,
	`revision` text NOT NULL,
	`base_revision` text,
	`row` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_by_row` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE TABLE `local_photos` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`failure` text
);
--> statement-breakpoint
CREATE INDEX `local_photos_by_state` ON `local_photos` (`state`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`record_id` text NOT NULL,
	`position` integer NOT NULL,
	`remote_key` text
);
--> statement-breakpoint
CREATE INDEX `photos_by_record` ON `photos` (`record_id`);--> statement-breakpoint
CREATE INDEX `deleted_photos` ON `photos` (`id`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `remote_photo_deletions` (
	`photo_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_items` (
	`record_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_meters` integer,
	`item_key` text NOT NULL,
	PRIMARY KEY(`record_id`, `item_key`)
);
--> statement-breakpoint
CREATE INDEX `record_items_by_item` ON `record_items` (`vehicle_id`,`item_key`,`date`,`odometer_meters`,`record_id`);--> statement-breakpoint
CREATE TABLE `record_parts` (
	`record_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_meters` integer,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`cost_minor` integer NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`record_id`, `position`)
);
--> statement-breakpoint
CREATE INDEX `record_parts_by_name` ON `record_parts` (`vehicle_id`,`normalized_name`,`date`);--> statement-breakpoint
CREATE TABLE `service_records` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_meters` integer,
	`category` text NOT NULL,
	`labor_minor` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`is_total_overridden` integer NOT NULL,
	`is_paid_by_previous_owner` integer NOT NULL,
	`vendor` text,
	`item_keys` text NOT NULL,
	`parts` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `service_records_by_date` ON `service_records` (`vehicle_id`,`date`,`odometer_meters`,`id`,`category`,`is_paid_by_previous_owner`,`total_minor`,`deleted_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `service_records_by_odometer` ON `service_records` (`vehicle_id`,`odometer_meters`,`date`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `service_records_by_recency` ON `service_records` (`date`,`odometer_meters`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`replaced_type` text NOT NULL,
	`replaced_id` text NOT NULL,
	`replaced_row` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejections` (
	`row_id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`revision` text NOT NULL,
	`base_revision` text,
	`code` text NOT NULL,
	`invalid_fields` text NOT NULL,
	`missing_parent_id` text,
	`server_row` text
);
--> statement-breakpoint
CREATE INDEX `rejections_by_missing_parent` ON `rejections` (`missing_parent_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`has_more_pages` integer NOT NULL,
	`is_restored` integer NOT NULL,
	`is_paused` integer NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `health_items` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text NOT NULL,
	`key` text NOT NULL,
	`name` text,
	`interval_distance_meters` integer,
	`interval_days` integer,
	`source` text NOT NULL,
	`initial_due_date` text
);
--> statement-breakpoint
CREATE INDEX `health_items_by_vehicle` ON `health_items` (`vehicle_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `odometer_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`value_meters` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `odometer_readings_by_date` ON `odometer_readings` (`vehicle_id`,`date`,`value_meters`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `odometer_readings_by_value` ON `odometer_readings` (`vehicle_id`,`value_meters`,`date`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer,
	`plate` text,
	`powertrain` text NOT NULL,
	`hybrid_fuel` text,
	`purchase_date` text,
	`purchase_odometer_meters` integer NOT NULL,
	`unit` text NOT NULL,
	`sold_date` text,
	`replacement_monthly_cost_minor` integer
);
