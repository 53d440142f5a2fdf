CREATE TABLE "export_consumers" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "pay_group" text;--> statement-breakpoint
ALTER TABLE "export_consumers" ADD CONSTRAINT "export_consumers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;