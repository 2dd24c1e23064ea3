/** Removes the `name` jobs whose `deduplicationKey` starts with `keyPrefix`, failed ones included. */
export async function cancelJobs(transaction, name, keyPrefix) {
  await transaction.$executeRaw`
    SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
    WHERE starts_with(key, ${`${name}:${keyPrefix}`})`;
}
