/** The route modules. The path is explicit because the preview has another project root. */
export const routeContext = require.context('../app', true, /\.js$/);
