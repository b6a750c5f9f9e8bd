CREATE TABLE "awaited_runs" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"procedure_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "awaited_runs_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE INDEX "awaited_runs_started" ON "awaited_runs" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_parent" ON "audit_log" USING btree (coalesce(old_content ->> 'run_id', old_content ->> 'parent_id'));--> statement-breakpoint
CREATE INDEX "logs_user" ON "logs" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logs_search" ON "logs" USING gin ("text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "work_orders_open" ON "work_orders" USING btree ("site_id",array_position(array['low', 'medium', 'high', 'urgent'], priority),"created_at","id") WHERE review_status in ('new', 'accepted');--> statement-breakpoint
CREATE INDEX "work_orders_search" ON "work_orders" USING gin ("title" gin_trgm_ops) WITH (fastupdate=false);