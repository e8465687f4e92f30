CREATE TABLE "fill_progress" (
	"id" text PRIMARY KEY NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"filled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "scheduled_jobs" (
	"name" text PRIMARY KEY NOT NULL,
	"next_run_at" timestamp (3) with time zone NOT NULL,
	"last_success_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"mailed_at" timestamp (3) with time zone,
	"run_id" uuid,
	"lease_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "mistakes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"monument_id" text NOT NULL,
	"place" text,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"accuracy_m" double precision,
	"handled" boolean DEFAULT false NOT NULL,
	"mailed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "fill_progress" ADD CONSTRAINT "fill_progress_id_monuments_id_fk" FOREIGN KEY ("id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mistakes_monument_id_index" ON "mistakes" USING btree ("monument_id");