ALTER TABLE "entitlement_periods" ADD COLUMN "catch_up_ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "test_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "test_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "guestbook_entries" ADD COLUMN "erased_digest" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "mailed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "reports_mailed_index" ON "reports" USING btree ("mailed");