/**
 * Answers TXT lookups from the map `records`, and never queries real DNS.
 *
 * @param {string} [recordsJson] The first records, as a JSON object of name to value.
 */
export function createDnsStandIn(recordsJson = '{}') {
  const records = new Map(Object.entries(JSON.parse(recordsJson)));

  async function resolveTxt(name) {
    if (records.has(name)) return [[records.get(name)]];
    throw Object.assign(new Error(`queryTxt ENOTFOUND ${name}`), { code: 'ENOTFOUND' });
  }

  return { records, resolveTxt };
}
