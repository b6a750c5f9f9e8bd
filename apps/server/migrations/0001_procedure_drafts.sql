CREATE TABLE "procedure_drafts" (
	"procedure_id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"revision" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"node_count" integer NOT NULL,
	"task_count" integer NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "procedure_drafts_site" ON "procedure_drafts" USING btree ("site_id");