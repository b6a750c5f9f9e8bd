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
FOR EACH ROW EXECUTE FUNCTION remove_awaited_run();
