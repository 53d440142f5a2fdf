ALTER TABLE "businesses" ADD COLUMN "can_managers_fill_published_shifts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "shift_requests" ADD COLUMN "decided_by_name" text;--> statement-breakpoint
UPDATE "shift_requests" SET "decided_by_name" = trim("employees"."first_name" || ' ' || "employees"."last_name")
FROM "audit_entries" JOIN "employees" ON "employees"."id" = "audit_entries"."actor_employee_id"
WHERE "audit_entries"."record_id" = "shift_requests"."id"
	AND "audit_entries"."action" = 'shift_request.' || "shift_requests"."status";
