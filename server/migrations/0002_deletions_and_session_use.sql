CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"records" json NOT NULL,
	"deleted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_copied" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "proofs" ADD COLUMN "session_hash" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "deletions_account_index" ON "deletions" USING btree ("user_id") WHERE kind = 'account';--> statement-breakpoint
CREATE INDEX "deletions_uncopied_index" ON "deletions" USING btree ("deleted_at") WHERE not is_copied;