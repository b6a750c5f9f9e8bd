-- drizzle-kit generates neither this extension nor the functions and triggers at the end.
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "login_attempts" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_identity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"last_work_order_number" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text NOT NULL,
	"deactivated_at" timestamp(3) with time zone,
	"last_sync_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"tag_code" text NOT NULL,
	"normalized_tag_code" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"location" text NOT NULL,
	"attributes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(tag_code || ' ' || name || ' ' || type || ' ' || location)) STORED,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"clock_wrong" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"site_id" uuid NOT NULL,
	"user_id" uuid,
	"action" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"old_content" jsonb,
	"new_content" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"was_stored" boolean NOT NULL,
	"deleted_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tombstones_id_record_type_user_id_pk" PRIMARY KEY("id","record_type","user_id")
);
--> statement-breakpoint
CREATE TABLE "awaited_runs" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"procedure_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "awaited_runs_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE TABLE "logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"clock_wrong" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"category" text NOT NULL,
	"text" text NOT NULL,
	"asset_id" uuid,
	"corrected_log_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "procedure_versions" (
	"procedure_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"site_id" uuid NOT NULL,
	"document" jsonb NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	"published_by" uuid NOT NULL,
	CONSTRAINT "procedure_versions_procedure_id_version_pk" PRIMARY KEY("procedure_id","version")
);
--> statement-breakpoint
CREATE TABLE "procedures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"version" integer NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	"retired" boolean NOT NULL,
	"schedule" jsonb,
	"schedule_starts_at" timestamp(3) with time zone,
	"node_count" integer NOT NULL,
	"task_count" integer NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_versions" (
	"task_id" uuid NOT NULL,
	"procedure_version" integer NOT NULL,
	"procedure_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"node_id" uuid NOT NULL,
	"node_order" integer NOT NULL,
	"node_title" text NOT NULL,
	"node_has_conditions" boolean NOT NULL,
	"asset_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"prompt" text NOT NULL,
	"input_type" text NOT NULL,
	"unit" text,
	"min" double precision,
	"max" double precision,
	"choices" jsonb,
	"required" boolean NOT NULL,
	"out_of_limit_instructions" text,
	"abnormal_values" jsonb NOT NULL,
	"visibility_condition" jsonb,
	CONSTRAINT "task_versions_task_id_procedure_version_pk" PRIMARY KEY("task_id","procedure_version")
);
--> statement-breakpoint
CREATE TABLE "results" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"clock_wrong" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"run_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"procedure_version" integer NOT NULL,
	"value" text NOT NULL,
	"out_of_limit" boolean NOT NULL,
	"skipped" boolean DEFAULT false NOT NULL,
	"corrected_result_id" uuid,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	"not_applicable" boolean DEFAULT false NOT NULL,
	"corrected" boolean DEFAULT false NOT NULL,
	"acknowledged_at" timestamp(3) with time zone,
	"acknowledged_by" uuid,
	"acknowledgement_comment" text
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"clock_wrong" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"procedure_id" uuid NOT NULL,
	"procedure_version" integer NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"abandoned_at" timestamp(3) with time zone,
	"abandon_reason" text,
	"node_unlocks" jsonb NOT NULL,
	"result_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"clock_wrong" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"work_order_number" integer NOT NULL,
	"asset_id" uuid NOT NULL,
	"task_id" uuid,
	"result_id" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"priority" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL,
	"review_status" text DEFAULT 'new' NOT NULL,
	"review_comment" text,
	"reviewed_at" timestamp(3) with time zone,
	"reviewed_by" uuid
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_versions" ADD CONSTRAINT "procedure_versions_procedure_id_procedures_id_fk" FOREIGN KEY ("procedure_id") REFERENCES "public"."procedures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_versions" ADD CONSTRAINT "procedure_versions_published_by_users_id_fk" FOREIGN KEY ("published_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_versions" ADD CONSTRAINT "task_versions_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_attempts_expiry" ON "login_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_site" ON "users" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assets_tag_code" ON "assets" USING btree ("site_id","normalized_tag_code");--> statement-breakpoint
CREATE INDEX "assets_list" ON "assets" USING btree ("site_id","retired","normalized_tag_code");--> statement-breakpoint
CREATE INDEX "assets_search" ON "assets" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "assets_changes" ON "assets" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "notes_parent" ON "notes" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "photos_parent" ON "photos" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "audit_log_site" ON "audit_log" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_record_type" ON "audit_log" USING btree ("site_id","record_type","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_user" ON "audit_log" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_record" ON "audit_log" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "audit_log_parent" ON "audit_log" USING btree (coalesce(old_content ->> 'run_id', old_content ->> 'parent_id'));--> statement-breakpoint
CREATE INDEX "tombstones_changes" ON "tombstones" USING btree ("site_id","record_type","deleted_at","id");--> statement-breakpoint
CREATE INDEX "awaited_runs_started" ON "awaited_runs" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "logs_changes" ON "logs" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "logs_created" ON "logs" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logs_category" ON "logs" USING btree ("site_id","category","created_at","id");--> statement-breakpoint
CREATE INDEX "logs_user" ON "logs" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logs_search" ON "logs" USING gin ("text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "logs_asset" ON "logs" USING btree ("asset_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logs_corrections" ON "logs" USING btree ("corrected_log_id") WHERE corrected_log_id is not null;--> statement-breakpoint
CREATE INDEX "procedure_drafts_site" ON "procedure_drafts" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "procedures_code" ON "procedures" USING btree ("site_id",lower("code"));--> statement-breakpoint
CREATE INDEX "procedures_changes" ON "procedures" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "task_versions_site" ON "task_versions" USING btree ("site_id","task_id");--> statement-breakpoint
CREATE INDEX "task_versions_procedure" ON "task_versions" USING btree ("procedure_id","procedure_version");--> statement-breakpoint
CREATE INDEX "task_versions_asset" ON "task_versions" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "results_run" ON "results" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "results_task" ON "results" USING btree ("task_id","recorded_at");--> statement-breakpoint
CREATE INDEX "results_changes" ON "results" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "results_corrections" ON "results" USING btree ("corrected_result_id") WHERE corrected_result_id is not null;--> statement-breakpoint
CREATE INDEX "results_exceptions" ON "results" USING btree ("site_id","recorded_at","id") WHERE (out_of_limit or skipped) and not corrected and not not_applicable;--> statement-breakpoint
CREATE INDEX "results_open_exceptions" ON "results" USING btree ("site_id","recorded_at","id") WHERE (out_of_limit or skipped) and not corrected and not not_applicable and acknowledged_at is null;--> statement-breakpoint
CREATE INDEX "runs_changes" ON "runs" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "runs_started" ON "runs" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "runs_completed" ON "runs" USING btree ("site_id","completed_at");--> statement-breakpoint
CREATE INDEX "runs_procedure_started" ON "runs" USING btree ("procedure_id","started_at","id");--> statement-breakpoint
CREATE INDEX "runs_procedure_completed" ON "runs" USING btree ("procedure_id","completed_at");--> statement-breakpoint
CREATE INDEX "runs_user" ON "runs" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "runs_unfinished" ON "runs" USING btree ("site_id","started_at","id") WHERE completed_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_number" ON "work_orders" USING btree ("site_id","work_order_number");--> statement-breakpoint
CREATE INDEX "work_orders_changes" ON "work_orders" USING btree ("site_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_created" ON "work_orders" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_status" ON "work_orders" USING btree ("site_id","review_status","priority","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_open" ON "work_orders" USING btree ("site_id",array_position(array['low', 'medium', 'high', 'urgent'], priority),"created_at","id") WHERE review_status in ('new', 'accepted');--> statement-breakpoint
CREATE INDEX "work_orders_search" ON "work_orders" USING gin ("title" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "work_orders_asset" ON "work_orders" USING btree ("asset_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_result" ON "work_orders" USING btree ("result_id");--> statement-breakpoint
-- One statement per upload, however many results it holds. The author's advisory lock orders it
-- against the upload of the run. Sorting keeps concurrent batches from deadlocking.
CREATE FUNCTION add_awaited_runs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO awaited_runs (id, user_id, site_id, procedure_id, started_at)
	SELECT run_id, user_id, site_id, task.procedure_id, recorded_at
	FROM (
		SELECT DISTINCT ON (run_id, user_id) run_id, user_id, site_id, task_id, recorded_at
		FROM inserted_results
		ORDER BY run_id, user_id, recorded_at
	) first_result,
	LATERAL (SELECT procedure_id FROM task_versions WHERE task_id = first_result.task_id LIMIT 1) task
	WHERE first_result.user_id IS DISTINCT FROM (SELECT user_id FROM runs WHERE id = first_result.run_id)
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER results_add_awaited_runs AFTER INSERT ON results
REFERENCING NEW TABLE AS inserted_results
FOR EACH STATEMENT EXECUTE FUNCTION add_awaited_runs();--> statement-breakpoint
CREATE FUNCTION remove_awaited_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM awaited_runs WHERE id = NEW.id AND user_id = NEW.user_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER runs_remove_awaited_run AFTER INSERT ON runs
FOR EACH ROW EXECUTE FUNCTION remove_awaited_run();--> statement-breakpoint
-- Deleting a run keeps its results, which the console lists only under a run.
CREATE FUNCTION restore_awaited_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO awaited_runs (id, user_id, site_id, procedure_id, started_at)
	SELECT OLD.id, OLD.user_id, OLD.site_id, OLD.procedure_id, OLD.started_at
	WHERE EXISTS (SELECT FROM results WHERE run_id = OLD.id AND user_id = OLD.user_id)
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER runs_restore_awaited_run AFTER DELETE ON runs
FOR EACH ROW EXECUTE FUNCTION restore_awaited_run();--> statement-breakpoint
CREATE FUNCTION get_author_lock_key(author_id uuid) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN hashtextextended('author:' || author_id, 0);--> statement-breakpoint
-- Inserts the uploads that are neither stored nor deleted, and returns their ids as a JSON array.
-- As a function it takes one round trip, and the INSERT still sees all that was committed before
-- the lock was granted. Inserting in id order keeps concurrent batches from deadlocking.
CREATE FUNCTION insert_new_results(
	author_site_id uuid, author_id uuid, receipt_time timestamptz, uploads jsonb, clock_wrong_ids uuid[]
) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
	inserted_ids json;
BEGIN
	PERFORM pg_advisory_xact_lock_shared(get_author_lock_key(author_id));
	WITH inserted AS (
		INSERT INTO results (
			id, revision, run_id, task_id, procedure_version, value, out_of_limit, skipped,
			corrected_result_id, recorded_at, site_id, user_id, received_at, clock_wrong, corrected
		)
		SELECT upload.*, author_site_id, author_id, receipt_time, upload.id = ANY (clock_wrong_ids),
			EXISTS (
				SELECT FROM results
				WHERE corrected_result_id = upload.id AND task_id = upload.task_id AND user_id = author_id
			)
		FROM jsonb_to_recordset(uploads) AS upload (
			id uuid, revision integer, run_id uuid, task_id uuid, procedure_version integer, value text,
			out_of_limit boolean, skipped boolean, corrected_result_id uuid, recorded_at timestamptz
		)
		WHERE NOT EXISTS (
			SELECT FROM tombstones
			WHERE id = upload.id AND record_type = 'task_result' AND user_id = author_id
		)
		ORDER BY upload.id
		ON CONFLICT (id) DO NOTHING
		RETURNING id
	)
	SELECT json_agg(id) INTO inserted_ids FROM inserted;
	RETURN inserted_ids;
END $$;
