DROP INDEX "shifts_unexported_index";--> statement-breakpoint
DROP INDEX "shifts_posted_index";--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "source" text DEFAULT 'desktop' NOT NULL;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "renewed_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "source" text DEFAULT 'desktop' NOT NULL;--> statement-breakpoint
ALTER TABLE "leave_blocks" ADD CONSTRAINT "leave_blocks_request_id_leave_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_sent_at_index" ON "notifications" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "sessions_renewed_at_index" ON "sessions" USING btree ("renewed_at");--> statement-breakpoint
CREATE INDEX "shifts_unexported_index" ON "shifts" USING btree ("business_id") WHERE "shifts"."source" = 'app' and not "shifts"."is_exported";--> statement-breakpoint
CREATE INDEX "shifts_posted_index" ON "shifts" USING btree ("business_id","end") WHERE "shifts"."source" = 'app';--> statement-breakpoint
UPDATE "shifts" SET "source" = 'app' WHERE "external_id" IS NULL AND "last_published" IS NULL;--> statement-breakpoint
UPDATE "leave_blocks" AS block SET "source" = 'app', "request_id" = (
	SELECT request."id" FROM "leave_requests" AS request
	WHERE request."status" = 'approved'
		AND (request."employee_id", request."kind", request."type", request."start", request."end")
			= (block."employee_id", block."kind", block."type", block."start", block."end")
		AND (request."start_time", request."end_time") IS NOT DISTINCT FROM (block."start_time", block."end_time")
	ORDER BY request."created_at" DESC
	LIMIT 1
) WHERE block."external_id" IS NULL;
