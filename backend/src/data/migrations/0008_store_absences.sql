CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shift_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"leave_request_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"is_recorded_by_manager" boolean NOT NULL,
	"seen_at" timestamp with time zone,
	"seen_by_name" text,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "direct_offers" (
	"shift_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"manager_id" uuid NOT NULL,
	CONSTRAINT "direct_offers_shift_id_employee_id_pk" PRIMARY KEY("shift_id","employee_id")
);
--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "is_cover_needed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "direct_offers" ADD CONSTRAINT "direct_offers_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "direct_offers" ADD CONSTRAINT "direct_offers_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "direct_offers" ADD CONSTRAINT "direct_offers_manager_id_employees_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "absences_active_unique" ON "absences" USING btree ("shift_id","employee_id") WHERE "absences"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "absences_employee_id_index" ON "absences" USING btree ("employee_id");