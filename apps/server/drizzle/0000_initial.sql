CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`media_type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `allow_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`repo` text NOT NULL,
	`kind` text NOT NULL,
	`value` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `allow_rules_target` ON `allow_rules` (`repo`,`kind`,`value`);--> statement-breakpoint
CREATE TABLE `autonomy_policies` (
	`id` integer PRIMARY KEY NOT NULL,
	`tier` text NOT NULL,
	`spend_cap_usd` real,
	`push_allowlist` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `child_processes` (
	`pid` integer PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`start_time` text
);
--> statement-breakpoint
CREATE TABLE `server_instances` (
	`id` text PRIMARY KEY NOT NULL,
	`start_time` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`token_hash` text NOT NULL,
	`created_at` text NOT NULL,
	`last_seen_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_token_hash_unique` ON `devices` (`token_hash`);--> statement-breakpoint
CREATE TABLE `pairing_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `external_processes` (
	`session_id` text PRIMARY KEY NOT NULL,
	`pid` integer NOT NULL,
	`start_time` text NOT NULL,
	`transcript_path` text NOT NULL,
	`tmux_pane` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `imported_rows` (
	`session_id` text NOT NULL,
	`row_id` text NOT NULL,
	PRIMARY KEY(`session_id`, `row_id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `idempotent_responses` (
	`scoped_key` text PRIMARY KEY NOT NULL,
	`request_id` text NOT NULL,
	`response_json` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `idempotent_responses_created_at` ON `idempotent_responses` (`created_at`);--> statement-breakpoint
CREATE TABLE `machine_identity` (
	`machine_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `model_lists` (
	`agent_type` text PRIMARY KEY NOT NULL,
	`models` text NOT NULL,
	`listed_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `note_links` (
	`source_note_id` text NOT NULL,
	`target_title_key` text NOT NULL,
	PRIMARY KEY(`source_note_id`, `target_title_key`),
	FOREIGN KEY (`source_note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `note_links_target_title_key` ON `note_links` (`target_title_key`);--> statement-breakpoint
CREATE TABLE `notes` (
	`search_row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`project` text NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`body` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notes_id_unique` ON `notes` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `notes_title_key_project` ON `notes` (`title_key`,`project`);--> statement-breakpoint
CREATE INDEX `notes_updated_at` ON `notes` (`updated_at`);--> statement-breakpoint
CREATE TABLE `push_devices` (
	`device_id` text PRIMARY KEY NOT NULL,
	`registration` text,
	`last_delivery` text,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vapid_keys` (
	`id` integer PRIMARY KEY NOT NULL,
	`public_key` text NOT NULL,
	`private_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `repo_settings` (
	`repo` text PRIMARY KEY NOT NULL,
	`copy_paths` text NOT NULL,
	`setup_command` text
);
--> statement-breakpoint
CREATE TABLE `permission_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`tool_call_id` text,
	`action_kind` text NOT NULL,
	`action` text NOT NULL,
	`category` text NOT NULL,
	`approval_reason` text NOT NULL,
	`allow_rule_target` text,
	`status` text NOT NULL,
	`unconfirmed_decision` text,
	`created_at` text NOT NULL,
	`expires_at` text,
	`decided_at` text,
	`detail` text NOT NULL,
	`diffs` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `permission_requests_session_id_status` ON `permission_requests` (`session_id`,`status`);--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`text` text NOT NULL,
	`options` text NOT NULL,
	`option_descriptions` text NOT NULL,
	`multi_select` integer NOT NULL,
	`answer` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `questions_session_id_status` ON `questions` (`session_id`,`status`);--> statement-breakpoint
CREATE TABLE `changed_files` (
	`session_id` text NOT NULL,
	`path` text NOT NULL,
	`previous_path` text,
	`change_type` text NOT NULL,
	`added` integer NOT NULL,
	`removed` integer NOT NULL,
	`is_binary` integer NOT NULL,
	`is_truncated` integer NOT NULL,
	`hunks` text NOT NULL,
	PRIMARY KEY(`session_id`, `path`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `findings` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`severity` text NOT NULL,
	`text` text NOT NULL,
	`file` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `findings_session_id` ON `findings` (`session_id`);--> statement-breakpoint
CREATE TABLE `results` (
	`session_id` text PRIMARY KEY NOT NULL,
	`baseline_tree` text NOT NULL,
	`latest_tree` text NOT NULL,
	`is_turn_open` integer NOT NULL,
	`last_modified_at` text,
	`pull_request_url` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`launch_options` text NOT NULL,
	`anchor_at` text NOT NULL,
	`run_at` text NOT NULL,
	`recurrence` text NOT NULL,
	`time_zone` text NOT NULL,
	`status` text NOT NULL,
	`last_run` text
);
--> statement-breakpoint
CREATE INDEX `schedules_status_run_at` ON `schedules` (`status`,`run_at`);--> statement-breakpoint
CREATE TABLE `queued_messages` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`state` text NOT NULL,
	`text` text NOT NULL,
	`attachments` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queued_messages_id_unique` ON `queued_messages` (`id`);--> statement-breakpoint
CREATE INDEX `queued_messages_session_id` ON `queued_messages` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`repo` text NOT NULL,
	`worktree` text NOT NULL,
	`branch` text,
	`base_commit` text,
	`is_worktree_ready` integer DEFAULT true NOT NULL,
	`agent_type` text NOT NULL,
	`model` text NOT NULL,
	`model_name` text NOT NULL,
	`conversation_id` text,
	`launch_source` text NOT NULL,
	`title` text NOT NULL,
	`status` text NOT NULL,
	`current_task` text,
	`is_waiting_for_capacity` integer DEFAULT false NOT NULL,
	`is_in_terminal` integer DEFAULT false NOT NULL,
	`accepts_follow_up` integer DEFAULT true NOT NULL,
	`is_unread` integer DEFAULT false NOT NULL,
	`context_used_pct` real DEFAULT 0 NOT NULL,
	`gate_enabled` integer DEFAULT false NOT NULL,
	`autonomous` integer DEFAULT false NOT NULL,
	`plan_mode` integer DEFAULT false NOT NULL,
	`expire_unanswered_requests` integer DEFAULT false NOT NULL,
	`spend_cap_usd` real,
	`started_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`ended_at` text,
	`archived_at` text,
	`prompt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_conversation_id` ON `sessions` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `shell_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`is_open` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `slash_commands` (
	`session_id` text PRIMARY KEY NOT NULL,
	`commands` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `transcript_events` (
	`session_id` text NOT NULL,
	`seq` integer NOT NULL,
	`kind` text NOT NULL,
	`tool_name` text,
	`at` text NOT NULL,
	`byte_count` integer NOT NULL,
	`is_truncated` integer NOT NULL,
	`payload` text,
	`text` text NOT NULL,
	`full_text` text,
	PRIMARY KEY(`session_id`, `seq`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `model_prices` (
	`model` text NOT NULL,
	`source` text NOT NULL,
	`input_usd` real NOT NULL,
	`output_usd` real NOT NULL,
	`cache_read_usd` real NOT NULL,
	`cache_write_usd` real NOT NULL,
	PRIMARY KEY(`model`, `source`)
);
--> statement-breakpoint
CREATE TABLE `usage_entries` (
	`session_id` text NOT NULL,
	`model` text NOT NULL,
	`day` text NOT NULL,
	`input_tokens` integer NOT NULL,
	`output_tokens` integer NOT NULL,
	`cache_read_tokens` integer NOT NULL,
	`cache_write_tokens` integer NOT NULL,
	`surcharge_usd` real DEFAULT 0 NOT NULL,
	`usage_id` text NOT NULL,
	PRIMARY KEY(`session_id`, `usage_id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `usage_entries_usage_id` ON `usage_entries` (`usage_id`);--> statement-breakpoint
CREATE TABLE `usage_totals` (
	`session_id` text NOT NULL,
	`model` text NOT NULL,
	`day` text NOT NULL,
	`input_tokens` integer NOT NULL,
	`output_tokens` integer NOT NULL,
	`cache_read_tokens` integer NOT NULL,
	`cache_write_tokens` integer NOT NULL,
	`surcharge_usd` real DEFAULT 0 NOT NULL,
	PRIMARY KEY(`session_id`, `model`, `day`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `usage_totals_day` ON `usage_totals` (`day`);