CREATE TYPE "public"."relation" AS ENUM('child', 'partner', 'parent', 'other');--> statement-breakpoint
CREATE TYPE "public"."actor" AS ENUM('client', 'staff');--> statement-breakpoint
CREATE TYPE "public"."appointment_status" AS ENUM('held', 'booked', 'completed', 'cancelled', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."chat_role" AS ENUM('user', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."message_channel" AS ENUM('email', 'push');--> statement-breakpoint
CREATE TYPE "public"."patch_test_result" AS ENUM('passed', 'reaction');--> statement-breakpoint
CREATE TYPE "public"."points_reason" AS ENUM('visit', 'review', 'birthday', 'redeem', 'adjust');--> statement-breakpoint
CREATE TYPE "public"."tier" AS ENUM('Bronze', 'Silver', 'Gold');--> statement-breakpoint
CREATE TYPE "public"."service_category" AS ENUM('brow', 'lash');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "code_request_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "family_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"relation" "relation" NOT NULL,
	"birthday" date,
	"deleted" boolean DEFAULT false NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "family_members_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"updated_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_name" text DEFAULT '' NOT NULL,
	"last_name" text DEFAULT '' NOT NULL,
	"email" text,
	"sign_in_phone" text,
	"phone" text,
	"search_text" text GENERATED ALWAYS AS (trim(fold_text(first_name || ' ' || last_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(sign_in_phone, '')))) STORED NOT NULL,
	"birthday" date,
	"reminders_on" boolean DEFAULT false NOT NULL,
	"profile_complete" boolean DEFAULT false NOT NULL,
	"claimed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_sign_in_phone_unique" UNIQUE("sign_in_phone")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"original_appointment_id" uuid NOT NULL,
	"replaced_appointment_id" uuid,
	"owner_id" uuid,
	"family_member_id" uuid,
	"person_id" uuid GENERATED ALWAYS AS (coalesce(family_member_id, owner_id)) STORED,
	"service_id" uuid NOT NULL,
	"service_name" text NOT NULL,
	"duration_min" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"staff_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"blocked_until" timestamp with time zone NOT NULL,
	"status" "appointment_status" NOT NULL,
	"hold_expires_at" timestamp with time zone,
	"notes" text DEFAULT '' NOT NULL,
	"brow_try_on_id" uuid,
	"booked_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone,
	"cancelled_by" "actor",
	"late_cancellation" boolean DEFAULT false NOT NULL,
	"rescheduled" boolean DEFAULT false NOT NULL,
	"reminder_sent_24h" boolean DEFAULT false NOT NULL,
	"reminder_sent_2h" boolean DEFAULT false NOT NULL,
	"review_invite_dismissed" boolean DEFAULT false NOT NULL,
	"rebooking_dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brow_try_ons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"shape_id" text NOT NULL,
	"thickness" double precision NOT NULL,
	"tone" text NOT NULL,
	"face_shape" text NOT NULL,
	"recommended_service_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_conflicts" (
	"appointment_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "chat_role" NOT NULL,
	"text" text NOT NULL,
	"intent" text,
	"chips" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"service_ids" uuid[] DEFAULT '{}' NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faq_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "faq_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"updated_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"token_id" uuid NOT NULL,
	CONSTRAINT "devices_token_id_unique" UNIQUE("token_id")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"push_token" text NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"appointment_id" uuid GENERATED ALWAYS AS ((target ->> 'appointmentId')::uuid) STORED,
	"acknowledged" boolean DEFAULT false NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "pushes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pushes_push_token_id_pk" PRIMARY KEY("push_token","id")
);
--> statement-breakpoint
CREATE TABLE "queued_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" "message_channel" NOT NULL,
	"recipient_id" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "queued_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"next_attempt_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patch_tests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"family_member_id" uuid,
	"person_id" uuid GENERATED ALWAYS AS (coalesce(family_member_id, owner_id)) STORED NOT NULL,
	"tested_at" timestamp with time zone NOT NULL,
	"valid_until" timestamp with time zone NOT NULL,
	"result" "patch_test_result" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"family_member_id" uuid,
	"person_id" uuid GENERATED ALWAYS AS (coalesce(family_member_id, owner_id)) STORED NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "perks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tier" "tier" NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "perks_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "points_reason" NOT NULL,
	"appointment_id" uuid,
	"birthday_year" integer,
	"request_id" text,
	"note" text DEFAULT '' NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "points_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"appointment_id" uuid NOT NULL,
	"owner_id" uuid,
	"staff_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"editable_until" timestamp with time zone NOT NULL,
	CONSTRAINT "reviews_appointment_id_unique" UNIQUE("appointment_id"),
	CONSTRAINT "reviews_stars_range" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"category" "service_category" NOT NULL,
	"duration_min" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"brow_style_tags" text[] DEFAULT '{}' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"preparation" text DEFAULT '' NOT NULL,
	"aftercare" text DEFAULT '' NOT NULL,
	"rebook_interval_days" integer,
	"requires_patch_test" boolean DEFAULT false NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "services_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"updated_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"display_name" text NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"weekly_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"days_off" date[] DEFAULT '{}' NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "staff_members_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"updated_at" timestamp with time zone,
	CONSTRAINT "staff_members_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "staff_services" (
	"staff_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	CONSTRAINT "staff_services_staff_id_service_id_pk" PRIMARY KEY("staff_id","service_id")
);
--> statement-breakpoint
CREATE TABLE "studios" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"country" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"latitude" double precision,
	"longitude" double precision,
	"phone" text,
	"cancellation_policy" text NOT NULL,
	"late_policy" text NOT NULL,
	"updated_at" timestamp with time zone,
	CONSTRAINT "studios_single_row" CHECK ("studios"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "time_off_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "time_off_periods_order" CHECK ("time_off_periods"."start_at" < "time_off_periods"."end_at")
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"family_member_id" uuid,
	"person_id" uuid GENERATED ALWAYS AS (coalesce(family_member_id, owner_id)) STORED NOT NULL,
	"service_id" uuid NOT NULL,
	"staff_id" uuid,
	"date" date NOT NULL,
	"known_starts" jsonb NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_members" ADD CONSTRAINT "family_members_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_family_member_id_family_members_id_fk" FOREIGN KEY ("family_member_id") REFERENCES "public"."family_members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_brow_try_on_id_brow_try_ons_id_fk" FOREIGN KEY ("brow_try_on_id") REFERENCES "public"."brow_try_ons"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brow_try_ons" ADD CONSTRAINT "brow_try_ons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brow_try_ons" ADD CONSTRAINT "brow_try_ons_recommended_service_id_services_id_fk" FOREIGN KEY ("recommended_service_id") REFERENCES "public"."services"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_conflicts" ADD CONSTRAINT "schedule_conflicts_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_token_id_auth_tokens_id_fk" FOREIGN KEY ("token_id") REFERENCES "public"."auth_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_push_token_devices_push_token_fk" FOREIGN KEY ("push_token") REFERENCES "public"."devices"("push_token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_messages" ADD CONSTRAINT "queued_messages_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_messages" ADD CONSTRAINT "queued_messages_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patch_tests" ADD CONSTRAINT "patch_tests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patch_tests" ADD CONSTRAINT "patch_tests_family_member_id_family_members_id_fk" FOREIGN KEY ("family_member_id") REFERENCES "public"."family_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_family_member_id_family_members_id_fk" FOREIGN KEY ("family_member_id") REFERENCES "public"."family_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_services" ADD CONSTRAINT "staff_services_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_services" ADD CONSTRAINT "staff_services_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_periods" ADD CONSTRAINT "time_off_periods_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_family_member_id_family_members_id_fk" FOREIGN KEY ("family_member_id") REFERENCES "public"."family_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "family_members_owner_index" ON "family_members" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "users_sort_index" ON "users" USING btree ("search_text" collate "C","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_chain_status_unique" ON "appointments" USING btree ("original_appointment_id","status") WHERE status in ('held', 'booked');--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_owner_hold_unique" ON "appointments" USING btree ("owner_id") WHERE status = 'held';--> statement-breakpoint
CREATE INDEX "appointments_owner_index" ON "appointments" USING btree ("owner_id","start_at","id");--> statement-breakpoint
CREATE INDEX "appointments_staff_start_index" ON "appointments" USING btree ("staff_id","start_at");--> statement-breakpoint
CREATE INDEX "appointments_start_index" ON "appointments" USING btree ("start_at");--> statement-breakpoint
CREATE INDEX "appointments_booked_end_index" ON "appointments" USING btree ("end_at") WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX "appointments_chain_index" ON "appointments" USING btree ("original_appointment_id");--> statement-breakpoint
CREATE INDEX "appointments_service_index" ON "appointments" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "appointments_family_member_index" ON "appointments" USING btree ("family_member_id") WHERE family_member_id is not null;--> statement-breakpoint
CREATE INDEX "appointments_brow_try_on_index" ON "appointments" USING btree ("brow_try_on_id") WHERE brow_try_on_id is not null;--> statement-breakpoint
CREATE INDEX "brow_try_ons_user_index" ON "brow_try_ons" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_index" ON "chat_messages" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "chat_messages_user_created_index" ON "chat_messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "pushes_appointment_index" ON "pushes" USING btree ("appointment_id");--> statement-breakpoint
CREATE INDEX "queued_messages_recipient_index" ON "queued_messages" USING btree ("recipient_id","channel","sequence_number");--> statement-breakpoint
CREATE INDEX "patch_tests_person_index" ON "patch_tests" USING btree ("person_id","tested_at");--> statement-breakpoint
CREATE INDEX "patch_tests_owner_index" ON "patch_tests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "patch_tests_family_member_index" ON "patch_tests" USING btree ("family_member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_notes_person_unique" ON "staff_notes" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "staff_notes_owner_index" ON "staff_notes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "staff_notes_family_member_index" ON "staff_notes" USING btree ("family_member_id");--> statement-breakpoint
CREATE INDEX "points_entries_user_index" ON "points_entries" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "points_entries_appointment_index" ON "points_entries" USING btree ("appointment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "points_entries_award_unique" ON "points_entries" USING btree ("appointment_id","reason") WHERE reason in ('visit', 'review');--> statement-breakpoint
CREATE UNIQUE INDEX "points_entries_request_unique" ON "points_entries" USING btree ("user_id","request_id") WHERE request_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "points_entries_birthday_unique" ON "points_entries" USING btree ("user_id","birthday_year") WHERE birthday_year is not null;--> statement-breakpoint
CREATE INDEX "reviews_owner_index" ON "reviews" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reviews_created_index" ON "reviews" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "time_off_periods_end_index" ON "time_off_periods" USING btree ("end_at");--> statement-breakpoint
CREATE UNIQUE INDEX "waitlist_entries_unique" ON "waitlist_entries" USING btree ("date","person_id","service_id");--> statement-breakpoint
CREATE INDEX "waitlist_entries_owner_index" ON "waitlist_entries" USING btree ("owner_id");