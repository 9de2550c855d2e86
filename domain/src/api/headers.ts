/** Correlates a response with the server's log lines. */
export const REQUEST_ID_HEADER = 'x-request-id';

/** The server's clock in epoch milliseconds, on every response. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The version of the app that sends a request. */
export const APP_VERSION_HEADER = 'x-app-version';
