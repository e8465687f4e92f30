CREATE TABLE "handoffs" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"app_state" text,
	"purpose" text NOT NULL,
	"challenge" text,
	"redirect_uri" text,
	"language" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"proved_email" text,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"is_email_proved" boolean NOT NULL,
	"name" text,
	"refresh_token" text,
	"purpose" text NOT NULL,
	"challenge" text,
	"redirect_uri" text,
	"language" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revocations" (
	"refresh_token" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"provider" text NOT NULL,
	"entitlement" text DEFAULT 'free' NOT NULL,
	"entitlement_expires_at" timestamp (3) with time zone,
	"sync_counter" bigint DEFAULT 0 NOT NULL,
	"sync_mark" text DEFAULT '' NOT NULL,
	"recovery_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlement_periods" (
	"user_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlement_periods_user_id_starts_at_pk" PRIMARY KEY("user_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" text NOT NULL,
	"state" text NOT NULL,
	"is_trial" boolean NOT NULL,
	"will_renew" boolean NOT NULL,
	"renewal_price" jsonb,
	"period_ends_at" timestamp (3) with time zone,
	"access_until" timestamp (3) with time zone,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "catalogue_versions" (
	"number" integer PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	CONSTRAINT "catalogue_versions_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "curator_memory" (
	"id" integer PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"memory" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "monuments" (
	"id" text PRIMARY KEY NOT NULL,
	"osm_id" text,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"condition" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"region" text NOT NULL,
	"municipality" text NOT NULL,
	"notable" boolean NOT NULL,
	"heritage_id" text,
	"cover" json,
	"opening_hours" text,
	"opening_hours_credit" jsonb,
	"admission" text,
	"admission_credit" jsonb,
	"website" text,
	"website_credit" jsonb,
	"retired" boolean DEFAULT false NOT NULL,
	"merged_into" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_in" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_files" (
	"photo_id" text NOT NULL,
	"width" integer NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photo_files_photo_id_width_pk" PRIMARY KEY("photo_id","width")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"monument_id" text NOT NULL,
	"origin_url" text NOT NULL,
	"order" integer NOT NULL,
	"author" text NOT NULL,
	"source" text NOT NULL,
	"licence" text NOT NULL,
	"source_url" text,
	"licence_url" text
);
--> statement-breakpoint
CREATE TABLE "text_blocks" (
	"id" text PRIMARY KEY NOT NULL,
	"monument_id" text NOT NULL,
	"language" text NOT NULL,
	"body" text NOT NULL,
	"author" text NOT NULL,
	"source" text NOT NULL,
	"licence" text NOT NULL,
	"source_url" text,
	"licence_url" text
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"origin" text NOT NULL,
	"monument_id" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"timing" text NOT NULL,
	"search_text" text NOT NULL,
	"author" text NOT NULL,
	"source" text NOT NULL,
	"licence" text NOT NULL,
	"source_url" text,
	"licence_url" text
);
--> statement-breakpoint
CREATE TABLE "guestbook_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"monument_id" text NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guestbook_entries_userId_visitId_unique" UNIQUE("user_id","visit_id")
);
--> statement-breakpoint
CREATE TABLE "lists" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"public_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"content" json NOT NULL,
	"version" text NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"published_at" timestamp (3) with time zone,
	"hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "lists_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "lists_publicId_unique" UNIQUE("public_id")
);
--> statement-breakpoint
CREATE TABLE "albums" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"removed_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visit_photos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "visit_photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"reporter_id" uuid NOT NULL,
	"entry_id" uuid,
	"list_id" uuid,
	"reason" text NOT NULL,
	"handled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_entryId_reporterId_unique" UNIQUE("entry_id","reporter_id"),
	CONSTRAINT "reports_listId_reporterId_unique" UNIQUE("list_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "place_sources" (
	"id" text PRIMARY KEY NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "surroundings" (
	"monument_id" text PRIMARY KEY NOT NULL,
	"pois" json NOT NULL,
	"surveyed" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_marks" (
	"user_id" uuid NOT NULL,
	"counter" bigint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "sync_marks_user_id_counter_pk" PRIMARY KEY("user_id","counter")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"monument_id" text NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	"method" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"accuracy_m" double precision,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"duplicate" boolean DEFAULT false NOT NULL,
	"day_key" text,
	"clamped_stamps" text[],
	"seq" bigint NOT NULL,
	CONSTRAINT "visits_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlement_periods" ADD CONSTRAINT "entitlement_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_files" ADD CONSTRAINT "photo_files_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_blocks" ADD CONSTRAINT "text_blocks_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guestbook_entries" ADD CONSTRAINT "guestbook_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guestbook_entries" ADD CONSTRAINT "guestbook_entries_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lists" ADD CONSTRAINT "lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "albums" ADD CONSTRAINT "albums_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_photos" ADD CONSTRAINT "visit_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_entry_id_guestbook_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."guestbook_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_list_id_lists_public_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."lists"("public_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surroundings" ADD CONSTRAINT "surroundings_monument_id_monuments_id_fk" FOREIGN KEY ("monument_id") REFERENCES "public"."monuments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_proved_email_index" ON "identities" USING btree ("proved_email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "photos_monument_id_order_index" ON "photos" USING btree ("monument_id","order");--> statement-breakpoint
CREATE INDEX "text_blocks_monument_id_index" ON "text_blocks" USING btree ("monument_id");--> statement-breakpoint
CREATE INDEX "events_starts_at_id_index" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "guestbook_entries_monument_id_created_at_id_index" ON "guestbook_entries" USING btree ("monument_id","created_at","id");--> statement-breakpoint
CREATE INDEX "lists_published_at_public_id_index" ON "lists" USING btree ("published_at","public_id") WHERE published_at is not null;--> statement-breakpoint
CREATE INDEX "visit_photos_user_id_visit_id_index" ON "visit_photos" USING btree ("user_id","visit_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "visits_user_id_seq_index" ON "visits" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "visits_day_key_user_id_index" ON "visits" USING btree ("day_key","user_id") WHERE day_key is not null;