CREATE TABLE `address_ranges` (
	`county_fips` text NOT NULL,
	`zip` text NOT NULL,
	`full_name` text NOT NULL,
	`street_key` text NOT NULL,
	`suffix` text NOT NULL,
	`direction` text NOT NULL,
	`min_number` integer NOT NULL,
	`max_number` integer NOT NULL,
	`parity` integer,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `address_ranges_street` ON `address_ranges` (`street_key`,`zip`,`min_number`,`max_number`);--> statement-breakpoint
CREATE INDEX `address_ranges_county` ON `address_ranges` (`county_fips`);--> statement-breakpoint
CREATE TABLE `imported_rows` (
	`id` integer PRIMARY KEY NOT NULL,
	`resource_id` text NOT NULL,
	`source_name` text NOT NULL,
	`credited_name` text,
	`external_id` text,
	`is_listed` integer NOT NULL,
	`fields` text NOT NULL,
	FOREIGN KEY (`resource_id`) REFERENCES `resources`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `imported_rows_resource` ON `imported_rows` (`resource_id`);--> statement-breakpoint
CREATE TABLE `moderators` (
	`email` text PRIMARY KEY NOT NULL,
	`password_hash` text
);
--> statement-breakpoint
CREATE TABLE `resource_revisions` (
	`id` integer PRIMARY KEY NOT NULL,
	`resource_id` text NOT NULL,
	`version` integer NOT NULL,
	`author_kind` text NOT NULL,
	`author_name` text NOT NULL,
	`created_at` text NOT NULL,
	`before` text,
	`after` text NOT NULL,
	FOREIGN KEY (`resource_id`) REFERENCES `resources`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `resource_revisions_resource` ON `resource_revisions` (`resource_id`);--> statement-breakpoint
CREATE TABLE `resource_search_keys` (
	`position_id` integer PRIMARY KEY NOT NULL,
	`row_id` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`listed_until` integer NOT NULL,
	`category_mask` integer NOT NULL,
	`hours_mask` integer NOT NULL,
	`time_zone` text NOT NULL,
	`language_keys` text NOT NULL,
	FOREIGN KEY (`row_id`) REFERENCES `resources`(`row_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `resources` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`zip` text NOT NULL,
	`status` text NOT NULL,
	`last_verified` text NOT NULL,
	`has_hours` integer NOT NULL,
	`end_date` text,
	`source_name` text,
	`version` integer NOT NULL,
	`corrected_fields` text NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `resources_id_unique` ON `resources` (`id`);--> statement-breakpoint
CREATE TABLE `suggestions` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`server_id` text NOT NULL,
	`install_hash` text NOT NULL,
	`local_id` text NOT NULL,
	`resource_id` text,
	`state` text NOT NULL,
	`version` integer NOT NULL,
	`flags` text NOT NULL,
	`changes` text NOT NULL,
	`note` text,
	`reviewed_by` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`resource_id`) REFERENCES `resources`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `suggestions_server_id_unique` ON `suggestions` (`server_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `suggestions_sender` ON `suggestions` (`install_hash`,`local_id`);--> statement-breakpoint
CREATE INDEX `suggestions_pending` ON `suggestions` (`created_at`) WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX `suggestions_pending_resource` ON `suggestions` (`resource_id`,`created_at`) WHERE state = 'pending';