CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
DROP INDEX "audit_log_site";--> statement-breakpoint
DROP INDEX "audit_log_record_type";--> statement-breakpoint
CREATE INDEX "assets_list" ON "assets" USING btree ("site_id","retired","normalized_tag_code");--> statement-breakpoint
CREATE INDEX "assets_search" ON "assets" USING gin ((tag_code || ' ' || name || ' ' || type || ' ' || location) gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "audit_log_user" ON "audit_log" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_site" ON "audit_log" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_record_type" ON "audit_log" USING btree ("site_id","record_type","created_at","id");