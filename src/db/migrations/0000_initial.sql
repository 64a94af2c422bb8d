CREATE TABLE `carriers` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`code` text NOT NULL,
	`is_default` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `carriers_code_unique` ON `carriers` (`code`);--> statement-breakpoint
CREATE TABLE `cloud_prize_outcomes` (
	`period_id` text NOT NULL,
	`number` text NOT NULL,
	`version` text NOT NULL,
	`amount_twd` integer,
	PRIMARY KEY(`period_id`, `number`)
);
--> statement-breakpoint
CREATE TABLE `favorite_snapshots` (
	`favorite_key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`ref_id` text NOT NULL,
	`snapshot_title` text NOT NULL,
	`saved_at` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`kind`, `ref_id`)
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`carrier_id` text,
	`number` text NOT NULL,
	`period_id` text NOT NULL,
	`date` text,
	`store` text,
	`total_twd` integer,
	`is_prize_eligible` integer NOT NULL,
	`ineligible_reason` text,
	`is_cloud_invoice` integer NOT NULL,
	`claimed_at` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_period_id_number_unique` ON `invoices` (`period_id`,`number`);--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `periods` (
	`period_id` text PRIMARY KEY NOT NULL,
	`draw_date` text NOT NULL,
	`claim_start` text NOT NULL,
	`claim_end` text NOT NULL,
	`special` text NOT NULL,
	`grand` text NOT NULL,
	`first` text NOT NULL,
	`extra_sixth` text NOT NULL,
	`cloud_prize_version` text,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`natural_key` text NOT NULL,
	`deleted_at` text NOT NULL,
	PRIMARY KEY(`kind`, `natural_key`)
);
