ALTER TABLE "businesses" ADD COLUMN "max_paid_break_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "max_minutes_outside_roster" integer DEFAULT 120 NOT NULL;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "max_unrostered_minutes" integer DEFAULT 600 NOT NULL;--> statement-breakpoint
ALTER TABLE "clock_events" ADD COLUMN "is_manual_entry" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "clock_events" ADD COLUMN "max_paid_break_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "timesheet_corrections" ADD COLUMN "corrected_start" jsonb;--> statement-breakpoint
UPDATE "clock_events" SET "is_manual_entry" = true WHERE "device_id" IS NULL AND "kind" <> 'auto_break';--> statement-breakpoint
UPDATE "timesheets" SET "review_reasons" = array_replace("review_reasons", 'late_clock_off', 'outside_roster')
WHERE "review_reasons" <> '{}';--> statement-breakpoint
-- An export lists break times, so each unexported clocked work period gets them from its events.
UPDATE "timesheets" SET "work_periods" = (
  SELECT jsonb_agg(period.value || jsonb_build_object('breaks', (
    SELECT coalesce(jsonb_agg(jsonb_build_object('start', "start", 'end', "end", 'isPaid', false) ORDER BY "start"), '[]')
    FROM (
      SELECT "kind",
        to_char("at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "start",
        to_char(lead("at") OVER (ORDER BY "at", "sequence_number") AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "end"
      FROM "clock_events"
      WHERE "employee_id" = "timesheets"."employee_id" AND "date" = "timesheets"."date"
        AND "shift_on_event_id" = (period.value ->> 'shiftOnEventId')::uuid AND "sync_state" = 'synced'
    ) AS event
    WHERE "kind" = 'break_on' AND "end" IS NOT NULL
  )) ORDER BY period.ordinality)
  FROM jsonb_array_elements("work_periods") WITH ORDINALITY AS period
)
WHERE "status" <> 'exported' AND "work_periods" <> '[]';
