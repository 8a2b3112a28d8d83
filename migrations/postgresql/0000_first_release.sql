CREATE TABLE "chores" (
	"id" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"notes" text NOT NULL,
	"room_id" text,
	"points" integer NOT NULL,
	"rrule" text NOT NULL,
	"interval" integer NOT NULL,
	"weekdays" json NOT NULL,
	"monthly_by" text NOT NULL,
	"month_week" integer NOT NULL,
	"start_day" text NOT NULL,
	"end_day" text,
	"after_completion" boolean NOT NULL,
	"assignee_ids" json NOT NULL,
	"rotate" boolean NOT NULL,
	"fair" boolean NOT NULL,
	"pause" json,
	"archived" boolean NOT NULL,
	"created_day" text NOT NULL,
	"last_turn" integer NOT NULL,
	"ended_day" text
);
--> statement-breakpoint
CREATE TABLE "completions" (
	"group_id" text NOT NULL,
	"client_id" text NOT NULL,
	"user_id" text NOT NULL,
	"chore_id" text NOT NULL,
	"state" text NOT NULL,
	"turn_number" integer NOT NULL,
	"points" integer NOT NULL,
	"completed_at" text NOT NULL,
	"day" text NOT NULL,
	"received_day" text NOT NULL,
	"refusal" json,
	"voided" json,
	CONSTRAINT "completions_group_id_client_id_pk" PRIMARY KEY("group_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "daily_points" (
	"group_id" text NOT NULL,
	"day" text NOT NULL,
	"user_id" text NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "daily_points_group_id_day_user_id_pk" PRIMARY KEY("group_id","day","user_id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"user_id" text NOT NULL,
	"product" text NOT NULL,
	"expires_at" text
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"version" integer NOT NULL,
	"timezone" text NOT NULL,
	"zone_change" json,
	"settled_day" text NOT NULL,
	"everyone_manages_chores" boolean NOT NULL,
	"pause" json,
	"created_at" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"created_by" text NOT NULL,
	"made_in_version" integer NOT NULL,
	"expires_at" text NOT NULL,
	"uses_left" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" text NOT NULL,
	"user_id" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"color_index" integer NOT NULL,
	"joined_day" text NOT NULL,
	"removed_in_version" integer,
	"away" json,
	"balance" integer NOT NULL,
	"entry_count" integer NOT NULL,
	"streak" json NOT NULL,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"group_id" text NOT NULL,
	"user_id" text NOT NULL,
	"day" text NOT NULL,
	"number" integer NOT NULL,
	"at" text NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"subject_id" text NOT NULL,
	CONSTRAINT "point_entries_group_id_user_id_day_number_pk" PRIMARY KEY("group_id","user_id","day","number")
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"reward_id" text NOT NULL,
	"user_id" text NOT NULL,
	"cost" integer NOT NULL,
	"state" text NOT NULL,
	"at" text NOT NULL,
	"day" text NOT NULL,
	"group_version" integer NOT NULL,
	"decided_by" text
);
--> statement-breakpoint
CREATE TABLE "chore_revisions" (
	"chore_id" text NOT NULL,
	"group_version" integer NOT NULL,
	"replaced_at" text NOT NULL,
	"before" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"title" text NOT NULL,
	"cost" integer NOT NULL,
	"active" boolean NOT NULL,
	"created_by" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" text PRIMARY KEY NOT NULL,
	"group_id" text NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"w" integer NOT NULL,
	"h" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"used" boolean NOT NULL,
	"expires_at" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "turns" (
	"chore_id" text NOT NULL,
	"number" integer NOT NULL,
	"group_id" text NOT NULL,
	"day" text NOT NULL,
	"state" text NOT NULL,
	"due_day" text NOT NULL,
	"planned_day" text NOT NULL,
	"postponed_from" text,
	"opens_day" text,
	"in_line_id" text,
	"holder_id" text,
	"assignee_id" text,
	"handed_by_id" text,
	"closed_at" text,
	"completed_by" text,
	"completion_id" text,
	"done_day" text,
	"points" integer,
	CONSTRAINT "turns_chore_id_number_pk" PRIMARY KEY("chore_id","number")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text,
	"avatar_url" text,
	"created_at" text NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "chores" ADD CONSTRAINT "chores_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completions" ADD CONSTRAINT "completions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_points" ADD CONSTRAINT "daily_points_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chore_revisions" ADD CONSTRAINT "chore_revisions_chore_id_chores_id_fk" FOREIGN KEY ("chore_id") REFERENCES "public"."chores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turns" ADD CONSTRAINT "turns_chore_id_chores_id_fk" FOREIGN KEY ("chore_id") REFERENCES "public"."chores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chores_group" ON "chores" USING btree ("group_id","position");--> statement-breakpoint
CREATE INDEX "completions_voided" ON "completions" USING btree ("chore_id") WHERE state = 'voided';--> statement-breakpoint
CREATE INDEX "entitlements_group" ON "entitlements" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "invites_group" ON "invites" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "redemptions_group" ON "redemptions" USING btree ("group_id","group_version");--> statement-breakpoint
CREATE INDEX "chore_revisions_time" ON "chore_revisions" USING btree ("chore_id","replaced_at");--> statement-breakpoint
CREATE INDEX "rewards_group" ON "rewards" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "rooms_group" ON "rooms" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "turns_day" ON "turns" USING btree ("group_id","day");