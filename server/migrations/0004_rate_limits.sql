CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
DROP INDEX "deletions_account_index";--> statement-breakpoint
ALTER TABLE "deletions" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "deletions_user_id_deleted_at_index" ON "deletions" USING btree ("user_id","deleted_at");