CREATE TABLE "roster_publishes" (
	"sequence_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "roster_publishes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"locations" text[] NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "is_listed_as_cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "unacknowledged_change" jsonb;--> statement-breakpoint
ALTER TABLE "reassigned_shifts" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD COLUMN "end_reason" text;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "is_listed_as_cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "former_employee_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "roster_publishes" ADD CONSTRAINT "roster_publishes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "roster_publishes_business_id_index" ON "roster_publishes" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "leave_blocks_changed_index" ON "leave_blocks" USING btree ("employee_id") WHERE "leave_blocks"."unacknowledged_change" is not null;--> statement-breakpoint
CREATE INDEX "shift_changes_expires_at_index" ON "shift_changes" USING btree ("expires_at");--> statement-breakpoint
UPDATE "shifts" AS shift SET "former_employee_ids" = jsonb_build_array(listed."employee_id")
	|| to_jsonb(array_remove(array_remove(shift."covered_employee_ids", shift."employee_id"), listed."employee_id"))
FROM (
	SELECT "shifts"."id", "employees"."id" AS "employee_id" FROM "shifts"
	LEFT JOIN "employees" ON "employees"."business_id" = "shifts"."business_id"
		AND "employees"."external_id" = "shifts"."last_published" ->> 'employeeExternalId'
) AS listed
WHERE listed."id" = shift."id" AND shift."employee_id" IS DISTINCT FROM listed."employee_id";--> statement-breakpoint
UPDATE "shifts" SET "is_listed_as_cancelled" = true WHERE "last_published" ->> 'cancelled' = 'true';--> statement-breakpoint
UPDATE "leave_blocks" SET "is_listed_as_cancelled" = true WHERE "last_published" ->> 'cancelled' = 'true';--> statement-breakpoint
UPDATE "shifts" SET "revision" = 1 WHERE "changed_at" IS NOT NULL;--> statement-breakpoint
UPDATE "reassigned_shifts" SET "revision" = 1;--> statement-breakpoint
ALTER TABLE "leave_blocks" DROP COLUMN "last_published";--> statement-breakpoint
ALTER TABLE "shifts" DROP COLUMN "covered_employee_ids";--> statement-breakpoint
ALTER TABLE "shifts" DROP COLUMN "last_published";
