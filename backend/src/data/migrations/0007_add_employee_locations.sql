ALTER TABLE "employees" ADD COLUMN "locations" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "managed_locations" text[] DEFAULT '{}' NOT NULL;