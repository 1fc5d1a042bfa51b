/**
 * Adds a job for a task of `tasks.js`. It runs only if the transaction commits, and at least once.
 * A later job with the same `jobKey` replaces a waiting one.
 */
export async function enqueueJob(transaction, taskName, payload, options = {}) {
  await transaction.query(
    `SELECT graphile_worker.add_job($1, $2::json, run_at => $3, job_key => $4, max_attempts => $5)`,
    [taskName, JSON.stringify(payload), options.runAt, options.jobKey, options.maxAttempts],
  );
}

/** Adds one job per payload, with one statement. */
export async function enqueueJobs(transaction, taskName, payloads) {
  await transaction.query(
    `SELECT FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec,
         json_build_object('identifier', $1::text, 'payload', payload))
       FROM json_array_elements($2) AS payload
     ))`,
    [taskName, JSON.stringify(payloads)],
  );
}
