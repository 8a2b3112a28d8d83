CREATE TABLE `chores` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`notes` text NOT NULL,
	`room_id` text,
	`points` integer NOT NULL,
	`rrule` text NOT NULL,
	`interval` integer NOT NULL,
	`weekdays` text NOT NULL,
	`monthly_by` text NOT NULL,
	`month_week` integer NOT NULL,
	`start_day` text NOT NULL,
	`end_day` text,
	`after_completion` integer NOT NULL,
	`assignee_ids` text NOT NULL,
	`rotate` integer NOT NULL,
	`fair` integer NOT NULL,
	`pause` text,
	`archived` integer NOT NULL,
	`created_day` text NOT NULL,
	`last_turn` integer NOT NULL,
	`ended_day` text,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chores_group` ON `chores` (`group_id`,`position`);--> statement-breakpoint
CREATE TABLE `completions` (
	`group_id` text NOT NULL,
	`client_id` text NOT NULL,
	`user_id` text NOT NULL,
	`chore_id` text NOT NULL,
	`state` text NOT NULL,
	`turn_number` integer NOT NULL,
	`points` integer NOT NULL,
	`completed_at` text NOT NULL,
	`day` text NOT NULL,
	`received_day` text NOT NULL,
	`refusal` text,
	`voided` text,
	PRIMARY KEY(`group_id`, `client_id`),
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `completions_voided` ON `completions` (`chore_id`) WHERE state = 'voided';--> statement-breakpoint
CREATE TABLE `daily_points` (
	`group_id` text NOT NULL,
	`day` text NOT NULL,
	`user_id` text NOT NULL,
	`points` integer NOT NULL,
	PRIMARY KEY(`group_id`, `day`, `user_id`),
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`user_id` text NOT NULL,
	`product` text NOT NULL,
	`expires_at` text,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `entitlements_group` ON `entitlements` (`group_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`version` integer NOT NULL,
	`timezone` text NOT NULL,
	`zone_change` text,
	`settled_day` text NOT NULL,
	`everyone_manages_chores` integer NOT NULL,
	`pause` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`code` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`created_by` text NOT NULL,
	`made_in_version` integer NOT NULL,
	`expires_at` text NOT NULL,
	`uses_left` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invites_group` ON `invites` (`group_id`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`group_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`color_index` integer NOT NULL,
	`joined_day` text NOT NULL,
	`removed_in_version` integer,
	`away` text,
	`balance` integer NOT NULL,
	`entry_count` integer NOT NULL,
	`streak` text NOT NULL,
	PRIMARY KEY(`group_id`, `user_id`),
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `memberships_user` ON `memberships` (`user_id`);--> statement-breakpoint
CREATE TABLE `point_entries` (
	`group_id` text NOT NULL,
	`user_id` text NOT NULL,
	`day` text NOT NULL,
	`number` integer NOT NULL,
	`at` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`ref_id` text NOT NULL,
	`subject_id` text NOT NULL,
	PRIMARY KEY(`group_id`, `user_id`, `day`, `number`),
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `redemptions` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`reward_id` text NOT NULL,
	`user_id` text NOT NULL,
	`cost` integer NOT NULL,
	`state` text NOT NULL,
	`at` text NOT NULL,
	`day` text NOT NULL,
	`group_version` integer NOT NULL,
	`decided_by` text,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `redemptions_group` ON `redemptions` (`group_id`,`group_version`);--> statement-breakpoint
CREATE TABLE `chore_revisions` (
	`chore_id` text NOT NULL,
	`group_version` integer NOT NULL,
	`replaced_at` text NOT NULL,
	`before` text NOT NULL,
	FOREIGN KEY (`chore_id`) REFERENCES `chores`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chore_revisions_time` ON `chore_revisions` (`chore_id`,`replaced_at`);--> statement-breakpoint
CREATE TABLE `rewards` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`title` text NOT NULL,
	`cost` integer NOT NULL,
	`active` integer NOT NULL,
	`created_by` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `rewards_group` ON `rewards` (`group_id`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`x` integer NOT NULL,
	`y` integer NOT NULL,
	`w` integer NOT NULL,
	`h` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rooms_group` ON `rooms` (`group_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`code_hash` text NOT NULL,
	`tries_left` integer NOT NULL,
	`used` integer NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_links_email` ON `sign_in_links` (`email`);--> statement-breakpoint
CREATE TABLE `turns` (
	`chore_id` text NOT NULL,
	`number` integer NOT NULL,
	`group_id` text NOT NULL,
	`day` text NOT NULL,
	`state` text NOT NULL,
	`due_day` text NOT NULL,
	`planned_day` text NOT NULL,
	`postponed_from` text,
	`opens_day` text,
	`in_line_id` text,
	`holder_id` text,
	`assignee_id` text,
	`handed_by_id` text,
	`closed_at` text,
	`completed_by` text,
	`completion_id` text,
	`done_day` text,
	`points` integer,
	PRIMARY KEY(`chore_id`, `number`),
	FOREIGN KEY (`chore_id`) REFERENCES `chores`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `turns_day` ON `turns` (`group_id`,`day`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`display_name` text,
	`avatar_url` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email` ON `users` (`email`);