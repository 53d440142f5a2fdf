/** By the code of the system, TLS or HTTP client error. */
const DESCRIPTIONS: [RegExp, string][] = [
  [/^(ENOTFOUND|EAI_)/, 'its name was not found. Check the address and your connection'],
  [
    /^ECONNREFUSED$/,
    'it refused the connection. Check the address, and that the server is running',
  ],
  [/TIME_?D?OUT/i, 'it did not reply in time. Check your connection and firewall, then try again'],
  [
    /CERT|SIGNATURE/,
    "its security certificate was not accepted. Check this computer's date, then tell whoever runs the server",
  ],
  [/^ERR_SSL_/, 'a secure connection could not be made. Check the address'],
];

/** Describes an error that `fetch` threw, which holds the underlying error in `cause`. */
export function describeConnectionFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return describeConnectionFailure(error.cause);

  const code = 'code' in error && typeof error.code === 'string' ? error.code : error.message;
  const [, description = 'the connection failed. Check your connection, then try again'] =
    DESCRIPTIONS.find(([pattern]) => pattern.test(code)) ?? [];
  return `${description} (${code})`;
}
