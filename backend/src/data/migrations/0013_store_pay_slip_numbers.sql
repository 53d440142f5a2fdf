ALTER TABLE "pay_slips" ADD COLUMN "employee_external_id" text;--> statement-breakpoint
UPDATE "pay_slips" SET "employee_external_id" = "employees"."external_id"
FROM "employees" WHERE "employees"."id" = "pay_slips"."employee_id";--> statement-breakpoint
ALTER TABLE "pay_slips" ALTER COLUMN "employee_external_id" SET NOT NULL;
