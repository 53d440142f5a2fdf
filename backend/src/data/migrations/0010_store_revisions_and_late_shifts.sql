CREATE TABLE "business_revisions" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"write_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "late_shifts" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"detected_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "late_subscriptions" (
	"employee_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "business_revisions" ADD CONSTRAINT "business_revisions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_shifts" ADD CONSTRAINT "late_shifts_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_subscriptions" ADD CONSTRAINT "late_subscriptions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;