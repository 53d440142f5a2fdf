CREATE TABLE "file_problem_reports" (
	"business_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"problems" jsonb NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	CONSTRAINT "file_problem_reports_business_id_source_id_pk" PRIMARY KEY("business_id","source_id")
);
--> statement-breakpoint
ALTER TABLE "file_problem_reports" ADD CONSTRAINT "file_problem_reports_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;