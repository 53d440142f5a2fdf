ALTER TABLE "credentials" ADD COLUMN "password_request_id" uuid;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "activation_code_issuer_id" uuid;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "released_external_id" text;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "ledger_key" text;--> statement-breakpoint
UPDATE "employees" SET "ledger_key" = "external_id";--> statement-breakpoint
ALTER TABLE "employees" ALTER COLUMN "ledger_key" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "is_suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_activation_code_issuer_id_employees_id_fk" FOREIGN KEY ("activation_code_issuer_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_ledger_key_unique" ON "employees" USING btree ("business_id","ledger_key");--> statement-breakpoint
CREATE INDEX "employees_released_username_index" ON "employees" USING btree ("business_id",lower("released_external_id")) WHERE "employees"."released_external_id" is not null;--> statement-breakpoint
UPDATE "credentials" SET "activation_code_issuer_id" = entry."actor_employee_id"
FROM (
	SELECT DISTINCT ON ("subject_employee_id") "subject_employee_id", "actor_employee_id"
	FROM "audit_entries"
	WHERE "action" = 'activation_code.issued'
	ORDER BY "subject_employee_id", "id" DESC
) AS entry
WHERE entry."subject_employee_id" = "credentials"."employee_id" AND "activation_code_hash" IS NOT NULL;
