export const limits = Object.freeze({
  nameLength: 80,
  emailLength: 254,
  textLength: 20_000,
  unitLength: 12,
  numberDecimals: 8,
  fieldsPerTable: 200,
  choicesPerList: 1_000,
  tablesPerWorkspace: 200,
  rowsPerTable: 1_000_000,
  pushItems: 5_000,
  pushBytes: 10 * 1024 * 1024,
});
