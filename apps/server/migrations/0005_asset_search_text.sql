DROP INDEX "assets_search";--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(tag_code || ' ' || name || ' ' || type || ' ' || location)) STORED;--> statement-breakpoint
CREATE INDEX "assets_search" ON "assets" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);