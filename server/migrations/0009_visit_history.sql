CREATE TABLE "diary_sizes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"visits" integer NOT NULL,
	"text_bytes" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "date_precision" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "history" json;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "diary_sizes" ADD CONSTRAINT "diary_sizes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;