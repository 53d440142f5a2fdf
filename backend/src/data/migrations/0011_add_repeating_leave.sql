CREATE TABLE "leave_endings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"employee_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_exported" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"start_time" text,
	"end_time" text,
	"weekdays" text[]
);
--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "weekdays" text[];--> statement-breakpoint
ALTER TABLE "leave_requests" ADD COLUMN "weekdays" text[];--> statement-breakpoint
ALTER TABLE "leave_endings" ADD CONSTRAINT "leave_endings_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "leave_endings_employee_id_index" ON "leave_endings" USING btree ("employee_id");