CREATE TABLE "hidden_list_names" (
	"list_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hidden_list_names" ADD CONSTRAINT "hidden_list_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_list_names_user_id_index" ON "hidden_list_names" USING btree ("user_id");