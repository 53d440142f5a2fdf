CREATE TABLE "group_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"audience" jsonb NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unread_marks" (
	"manager_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"thread_employee_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "unread_marks_pk" PRIMARY KEY("manager_id","thread_employee_id","sequence_number")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "group_message_id" uuid;--> statement-breakpoint
ALTER TABLE "message_threads" ADD COLUMN "last_direct_sequence_number" integer;--> statement-breakpoint
ALTER TABLE "message_threads" ADD COLUMN "last_direct_sent_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_sender_id_employees_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_marks" ADD CONSTRAINT "unread_marks_manager_id_employees_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_marks" ADD CONSTRAINT "unread_marks_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_marks" ADD CONSTRAINT "unread_marks_thread_employee_id_employees_id_fk" FOREIGN KEY ("thread_employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_messages_sender_id_sent_at_id_index" ON "group_messages" USING btree ("sender_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "unread_marks_created_at_index" ON "unread_marks" USING btree ("created_at");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_group_message_id_group_messages_id_fk" FOREIGN KEY ("group_message_id") REFERENCES "public"."group_messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_group_message_index" ON "messages" USING btree ("group_message_id") WHERE "messages"."group_message_id" is not null;--> statement-breakpoint
UPDATE "message_threads" SET "last_direct_sequence_number" = "last_sequence_number", "last_direct_sent_at" = "last_sent_at";
