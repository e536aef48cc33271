// A failed query carries its parameters, and a client's error often its credentials, so only the
// fields named here are logged.
export function describeError(error) {
  const fault = error?.query && error.cause ? error.cause : error;
  const { name: type, message = String(fault), code, constraint, stack } = fault ?? {};
  return { type, message, code, constraint, query: error?.query, stack };
}

export const loggerOptions = ({ logLevel }) => ({
  level: logLevel,
  serializers: {
    err: describeError,
    // The route's pattern, since an address can hold an invitation code or a calendar token.
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
