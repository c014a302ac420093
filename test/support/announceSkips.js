export function setup() {
  if (process.env.DATABASE_URL) return;
  process.stdout.write('\nDATABASE_URL is not set, so the PostgreSQL suites are skipped.\n\n');
}
