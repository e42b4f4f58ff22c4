// Runs beside a copy of functions/dist, outside the repository, so it uses only Node's own modules.
const assert = require('node:assert/strict');
const { it } = require('node:test');

process.env.GCLOUD_PROJECT = 'demo-engawa-package';
process.env.METADATA_SERVER_DETECTION = 'none';
const functions = require(process.cwd());

it('deploys every function to Tokyo', () => {
  const regions = Object.values(functions).flatMap(({ __endpoint }) => __endpoint.region);

  assert.deepEqual([...new Set(regions)], ['asia-northeast1']);
});

it('stops before the first run with the name of a missing setting', async () => {
  const request = { header: () => undefined, headers: {} };

  await assert.rejects(async () => functions.q(request, {}), /SMS_GATEWAY_URL is missing/);
});
