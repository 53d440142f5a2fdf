CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"actor_employee_id" uuid,
	"subject_employee_id" uuid NOT NULL,
	"action" text NOT NULL,
	"record_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"timezone" text NOT NULL,
	"tax_number" text,
	"currency" text DEFAULT 'AUD' NOT NULL,
	"country_code" text DEFAULT 'AU' NOT NULL,
	"week_starts_on" integer DEFAULT 1 NOT NULL,
	"default_break_threshold_minutes" integer DEFAULT 0 NOT NULL,
	"connector_key_hash" text NOT NULL,
	"connector_last_seen" timestamp with time zone,
	CONSTRAINT "businesses_code_unique" UNIQUE("code"),
	CONSTRAINT "businesses_connector_key_hash_unique" UNIQUE("connector_key_hash")
);
--> statement-breakpoint
CREATE TABLE "calendar_subscriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clock_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"sequence_number" bigint NOT NULL,
	"shift_on_event_id" uuid NOT NULL,
	"shift_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"work_site" jsonb,
	"is_off_site" boolean DEFAULT false NOT NULL,
	"captured_offline" boolean NOT NULL,
	"is_location_mocked" boolean NOT NULL,
	"has_clock_skew" boolean NOT NULL,
	"duration_minutes" integer,
	"sync_state" text NOT NULL,
	"rejection_reason" text,
	"device_id" text,
	"received_at" timestamp with time zone NOT NULL,
	"reviewed_at" timestamp with time zone,
	"is_exported" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credential_failures" (
	"account_key" text NOT NULL,
	"failed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text,
	"activation_code_hash" text,
	"activation_code_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "detail_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "detail_changes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"employee_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"previous_fields" jsonb NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone,
	"is_exported" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"role" text NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"email" text,
	"phone" text,
	"address" text,
	"emergency_name" text,
	"emergency_phone" text,
	"bank_last4" text,
	"default_break_minutes" integer,
	"employment_end_date" date,
	"activated_at" timestamp with time zone,
	"push_token" text,
	"disabled_notification_types" text[] NOT NULL,
	"last_published" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"acknowledged_at" timestamp with time zone,
	"content" json
);
--> statement-breakpoint
CREATE TABLE "leave_balances" (
	"employee_id" uuid NOT NULL,
	"type" text NOT NULL,
	"hours" numeric NOT NULL,
	"as_of" date NOT NULL,
	CONSTRAINT "leave_balances_employee_id_type_pk" PRIMARY KEY("employee_id","type")
);
--> statement-breakpoint
CREATE TABLE "leave_blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"external_id" text,
	"employee_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"start_time" text,
	"end_time" text,
	"is_cancelled" boolean NOT NULL,
	"last_published" jsonb
);
--> statement-breakpoint
CREATE TABLE "leave_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_exported" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"start_time" text,
	"end_time" text,
	"note" text NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"thread_employee_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "message_threads" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"last_sequence_number" integer NOT NULL,
	"last_sent_at" timestamp with time zone NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"target" jsonb NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"acknowledged_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "pay_slips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"pay_run_external_id" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"pay_date" date NOT NULL,
	"gross" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"deductions" numeric NOT NULL,
	"net" numeric NOT NULL,
	"retirement" numeric NOT NULL,
	"lines" jsonb NOT NULL,
	"year_to_date" jsonb NOT NULL,
	"bank_last4" text,
	"amended_at" timestamp with time zone,
	"is_voided" boolean NOT NULL,
	CONSTRAINT "pay_slips_net_check" CHECK ("pay_slips"."net" = "pay_slips"."gross" - "pay_slips"."tax" - "pay_slips"."deductions")
);
--> statement-breakpoint
CREATE TABLE "reassigned_shifts" (
	"shift_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"role" text NOT NULL,
	"location" text NOT NULL,
	"notes" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"is_covered" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reassigned_shifts_shift_id_employee_id_pk" PRIMARY KEY("shift_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "shift_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shift_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"previous" jsonb
);
--> statement-breakpoint
CREATE TABLE "shift_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_exported" boolean DEFAULT false NOT NULL,
	"shift_id" uuid NOT NULL,
	"requested_shift" jsonb NOT NULL,
	"covered_employee_id" uuid
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"external_id" text,
	"employee_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"role" text NOT NULL,
	"location" text NOT NULL,
	"notes" text NOT NULL,
	"changed_at" timestamp with time zone,
	"status" text NOT NULL,
	"is_offered_for_cover" boolean DEFAULT false NOT NULL,
	"covered_employee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"last_published" jsonb,
	"is_exported" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timesheet_corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "timesheet_corrections_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"work_periods" jsonb NOT NULL,
	"reason" text NOT NULL,
	"replaced_shift_on_event_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"created_by_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone,
	"decided_by_name" text,
	"decision_reason" text
);
--> statement-breakpoint
CREATE TABLE "timesheet_revisions" (
	"timesheet_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"batch_id" uuid NOT NULL,
	"worked_minutes" integer NOT NULL,
	"break_minutes" integer NOT NULL,
	"work_periods" jsonb NOT NULL,
	CONSTRAINT "timesheet_revisions_pk" PRIMARY KEY("timesheet_id","revision")
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"worked_minutes" integer NOT NULL,
	"break_minutes" integer NOT NULL,
	"is_default_break" boolean NOT NULL,
	"status" text NOT NULL,
	"work_periods" jsonb NOT NULL,
	"review_reasons" text[] DEFAULT '{}' NOT NULL,
	"clock_off_overdue_at" timestamp with time zone,
	CONSTRAINT "timesheets_worked_minutes_check" CHECK ("timesheets"."worked_minutes" >= 0)
);
--> statement-breakpoint
CREATE TABLE "work_sites" (
	"business_id" uuid NOT NULL,
	"location_key" text NOT NULL,
	"location" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	CONSTRAINT "work_sites_business_id_location_key_pk" PRIMARY KEY("business_id","location_key")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_employee_id_employees_id_fk" FOREIGN KEY ("actor_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_subject_employee_id_employees_id_fk" FOREIGN KEY ("subject_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_subscriptions" ADD CONSTRAINT "calendar_subscriptions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "detail_changes" ADD CONSTRAINT "detail_changes_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_batches" ADD CONSTRAINT "export_batches_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_balances" ADD CONSTRAINT "leave_balances_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD CONSTRAINT "leave_blocks_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD CONSTRAINT "leave_blocks_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_employee_id_employees_id_fk" FOREIGN KEY ("thread_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_employees_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_threads" ADD CONSTRAINT "message_threads_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_threads" ADD CONSTRAINT "message_threads_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_slips" ADD CONSTRAINT "pay_slips_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_slips" ADD CONSTRAINT "pay_slips_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassigned_shifts" ADD CONSTRAINT "reassigned_shifts_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassigned_shifts" ADD CONSTRAINT "reassigned_shifts_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD CONSTRAINT "shift_requests_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD CONSTRAINT "shift_requests_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD CONSTRAINT "shift_requests_covered_employee_id_employees_id_fk" FOREIGN KEY ("covered_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_corrections" ADD CONSTRAINT "timesheet_corrections_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_corrections" ADD CONSTRAINT "timesheet_corrections_created_by_id_employees_id_fk" FOREIGN KEY ("created_by_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_revisions" ADD CONSTRAINT "timesheet_revisions_timesheet_id_timesheets_id_fk" FOREIGN KEY ("timesheet_id") REFERENCES "public"."timesheets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheet_revisions" ADD CONSTRAINT "timesheet_revisions_batch_id_export_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."export_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sites" ADD CONSTRAINT "work_sites_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_business_id_created_at_index" ON "audit_entries" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "calendar_subscriptions_employee_unique" ON "calendar_subscriptions" USING btree ("employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calendar_subscriptions_token_unique" ON "calendar_subscriptions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "clock_events_employee_id_date_index" ON "clock_events" USING btree ("employee_id","date");--> statement-breakpoint
CREATE INDEX "clock_events_awaiting_manager_index" ON "clock_events" USING btree ("employee_id","date") WHERE "clock_events"."reviewed_at" is null and ("clock_events"."sync_state" = 'rejected' or "clock_events"."is_location_mocked" or "clock_events"."is_off_site");--> statement-breakpoint
CREATE INDEX "clock_events_awaiting_export_index" ON "clock_events" USING btree ("employee_id") WHERE not "clock_events"."is_exported" and "clock_events"."sync_state" = 'synced';--> statement-breakpoint
CREATE UNIQUE INDEX "clock_events_auto_break_unique" ON "clock_events" USING btree ("employee_id","date") WHERE "clock_events"."kind" = 'auto_break';--> statement-breakpoint
CREATE INDEX "credential_failures_account_key_index" ON "credential_failures" USING btree ("account_key");--> statement-breakpoint
CREATE INDEX "credential_failures_failed_at_index" ON "credential_failures" USING btree ("failed_at");--> statement-breakpoint
CREATE INDEX "detail_changes_employee_id_sequence_number_index" ON "detail_changes" USING btree ("employee_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "detail_changes_pending_unique" ON "detail_changes" USING btree ("employee_id") WHERE "detail_changes"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "detail_changes_unexported_index" ON "detail_changes" USING btree ("employee_id") WHERE not "detail_changes"."is_exported";--> statement-breakpoint
CREATE UNIQUE INDEX "employees_external_id_unique" ON "employees" USING btree ("business_id","external_id");--> statement-breakpoint
CREATE INDEX "employees_username_index" ON "employees" USING btree ("business_id",lower("external_id"));--> statement-breakpoint
CREATE INDEX "employees_email_index" ON "employees" USING btree ("business_id",lower("email"));--> statement-breakpoint
CREATE UNIQUE INDEX "export_batches_unacknowledged_unique" ON "export_batches" USING btree ("business_id") WHERE "export_batches"."acknowledged_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "leave_blocks_external_id_unique" ON "leave_blocks" USING btree ("business_id","external_id");--> statement-breakpoint
CREATE INDEX "leave_blocks_employee_id_end_index" ON "leave_blocks" USING btree ("employee_id","end");--> statement-breakpoint
CREATE INDEX "leave_blocks_business_id_start_index" ON "leave_blocks" USING btree ("business_id","start");--> statement-breakpoint
CREATE INDEX "leave_requests_employee_id_end_index" ON "leave_requests" USING btree ("employee_id","end");--> statement-breakpoint
CREATE INDEX "leave_requests_pending_index" ON "leave_requests" USING btree ("employee_id") WHERE "leave_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "leave_requests_unexported_index" ON "leave_requests" USING btree ("employee_id") WHERE not "leave_requests"."is_exported";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_number_unique" ON "messages" USING btree ("thread_employee_id","sequence_number");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("business_id","thread_employee_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "message_threads_business_id_last_sent_at_employee_id_index" ON "message_threads" USING btree ("business_id","last_sent_at","employee_id");--> statement-breakpoint
CREATE INDEX "notifications_pending_index" ON "notifications" USING btree ("employee_id","sent_at") WHERE "notifications"."acknowledged_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "pay_slips_pay_run_employee_unique" ON "pay_slips" USING btree ("business_id","pay_run_external_id","employee_id");--> statement-breakpoint
CREATE INDEX "pay_slips_employee_id_pay_date_period_end_id_index" ON "pay_slips" USING btree ("employee_id","pay_date","period_end","id");--> statement-breakpoint
CREATE INDEX "reassigned_shifts_employee_id_start_index" ON "reassigned_shifts" USING btree ("employee_id","start");--> statement-breakpoint
CREATE INDEX "sessions_employee_id_index" ON "sessions" USING btree ("employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shift_changes_employee_unique" ON "shift_changes" USING btree ("shift_id","employee_id");--> statement-breakpoint
CREATE INDEX "shift_changes_employee_id_index" ON "shift_changes" USING btree ("employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shift_requests_pending_unique" ON "shift_requests" USING btree ("shift_id","employee_id") WHERE "shift_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "shift_requests_shift_id_index" ON "shift_requests" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "shift_requests_employee_id_created_at_index" ON "shift_requests" USING btree ("employee_id","created_at");--> statement-breakpoint
CREATE INDEX "shift_requests_unexported_index" ON "shift_requests" USING btree ("employee_id") WHERE not "shift_requests"."is_exported";--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_external_id_unique" ON "shifts" USING btree ("business_id","external_id") WHERE "shifts"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "shifts_employee_id_start_index" ON "shifts" USING btree ("employee_id","start");--> statement-breakpoint
CREATE INDEX "shifts_employee_id_end_index" ON "shifts" USING btree ("employee_id","end");--> statement-breakpoint
CREATE INDEX "shifts_business_id_start_index" ON "shifts" USING btree ("business_id","start");--> statement-breakpoint
CREATE INDEX "shifts_unfilled_index" ON "shifts" USING btree ("business_id","start") WHERE "shifts"."employee_id" is null;--> statement-breakpoint
CREATE INDEX "shifts_offered_index" ON "shifts" USING btree ("business_id","start") WHERE "shifts"."is_offered_for_cover";--> statement-breakpoint
CREATE INDEX "shifts_unexported_index" ON "shifts" USING btree ("business_id") WHERE "shifts"."external_id" is null and not "shifts"."is_exported";--> statement-breakpoint
CREATE INDEX "shifts_posted_index" ON "shifts" USING btree ("business_id","end") WHERE "shifts"."external_id" is null;--> statement-breakpoint
CREATE INDEX "timesheet_corrections_employee_id_date_index" ON "timesheet_corrections" USING btree ("employee_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "timesheet_corrections_pending_unique" ON "timesheet_corrections" USING btree ("employee_id","date") WHERE "timesheet_corrections"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "timesheet_revisions_batch_id_index" ON "timesheet_revisions" USING btree ("batch_id");--> statement-breakpoint
CREATE UNIQUE INDEX "timesheets_date_unique" ON "timesheets" USING btree ("employee_id","date");--> statement-breakpoint
CREATE INDEX "timesheets_review_index" ON "timesheets" USING btree ("employee_id","date") WHERE "timesheets"."review_reasons" <> '{}';--> statement-breakpoint
CREATE INDEX "timesheets_overdue_index" ON "timesheets" USING btree ("clock_off_overdue_at") WHERE "timesheets"."clock_off_overdue_at" is not null;--> statement-breakpoint
CREATE INDEX "timesheets_unexported_index" ON "timesheets" USING btree ("employee_id","date") WHERE "timesheets"."status" <> 'exported';