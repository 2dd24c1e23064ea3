/**
 * Adds a job that exists only if `transaction` commits. A job with a `deduplicationKey` is not
 * added while another with that key is queued, running or waiting for a retry.
 */
export async function enqueueJob(transaction, name, payload, { deduplicationKey } = {}) {
  const jobKey = deduplicationKey ? `${name}:${deduplicationKey}` : null;
  await transaction.$executeRaw`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, job_key_mode => 'unsafe_dedupe'
    )`;
}
