// Only Metro provides `require.context`, so it has a module of its own that Jest replaces.
export const routeContext = require.context('./app');
