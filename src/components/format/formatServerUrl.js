/** Drops the usual `https://`. An `http://` prefix stays, because that server is not encrypted. */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
