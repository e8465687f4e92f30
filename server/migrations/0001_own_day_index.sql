DROP INDEX "visits_day_key_user_id_index";--> statement-breakpoint
CREATE INDEX "visits_own_day_index" ON "visits" USING btree (hashtextextended(day_key, uuid_hash_extended(user_id, 0)));--> statement-breakpoint
ANALYZE "visits";
