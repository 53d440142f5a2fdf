import { z } from 'zod';

import { ConnectorError } from '../errors';

export interface ApiSettings {
  apiUrl: string;
  connectorKey: string;
}

const URL_MESSAGE =
  'Set SHIFTLARK_API_URL to the address of your Shiftlark server, such as https://shiftlark.example.com.';
const KEY_MESSAGE = 'Set SHIFTLARK_CONNECTOR_KEY to the connector key of your business.';

const environmentSchema = z.object({
  SHIFTLARK_API_URL: z.url({ protocol: /^https?$/, error: URL_MESSAGE }),
  SHIFTLARK_CONNECTOR_KEY: z
    .string(KEY_MESSAGE)
    .trim()
    .regex(/^[ -~]+$/, KEY_MESSAGE),
});

export function readApiSettings(environment: NodeJS.ProcessEnv): ApiSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new ConnectorError(error.issues.map((issue) => issue.message).join('\n'));
  return {
    apiUrl: data.SHIFTLARK_API_URL.replace(/\/+$/, ''),
    connectorKey: data.SHIFTLARK_CONNECTOR_KEY,
  };
}
