ALTER TABLE "monuments" ADD COLUMN "district" text;--> statement-breakpoint
ALTER TABLE "monuments" ADD COLUMN "near" text;--> statement-breakpoint
ALTER TABLE "monuments" ADD COLUMN "aliases" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "monuments" ADD COLUMN "fame" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "monuments" ADD COLUMN "access" text;--> statement-breakpoint
ALTER TABLE "monuments" ADD COLUMN "background" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "place_sources" ADD COLUMN "revision" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "surroundings" ADD COLUMN "station_distance_m" integer;