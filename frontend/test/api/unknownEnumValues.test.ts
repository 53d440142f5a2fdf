import { z } from 'zod';

import { InMemoryServer } from '../../../dev/fakes/InMemoryServer';
import { describeError } from '../../src/formatting/errors';
import { ApiClient } from '../../src/services/api/ApiClient';
import { ConnectionError } from '../../src/services/api/apiErrors';

const colorSchema = z.enum(['red', 'blue']);
const listSchema = z.object({ items: z.array(z.object({ color: colorSchema })) });

function requestWithResponse(schema, responseBody) {
  const server = new InMemoryServer();
  server.setHandler('POST /auth/sign-in', () => responseBody);
  const api = new ApiClient({ apiUrl: 'http://127.0.0.1', httpAdapter: server.httpAdapter });
  return api.post('/auth/sign-in', schema);
}

describe('ApiClient, given an unknown enum value', () => {
  it('returns null for a nullable field', async () => {
    const schema = z.object({ color: colorSchema.nullable() });

    expect(await requestWithResponse(schema, { color: 'green' })).toEqual({ color: null });
  });

  it('omits each item in which the field is required', async () => {
    const items = [{ color: 'green' }, { color: 'pink' }, { color: 'red' }, { color: 'green' }];

    expect(await requestWithResponse(listSchema, { items })).toEqual({ items: [{ color: 'red' }] });
  });

  it('omits only the value from a nested array', async () => {
    const schema = z.object({ items: z.array(z.object({ colors: z.array(colorSchema) })) });

    const body = await requestWithResponse(schema, { items: [{ colors: ['green', 'blue'] }] });

    expect(body).toEqual({ items: [{ colors: ['blue'] }] });
  });

  it('omits an item with an unknown record key', async () => {
    const schema = z.object({ items: z.array(z.partialRecord(colorSchema, z.int())) });

    const body = await requestWithResponse(schema, { items: [{ green: 1 }, { red: 2 }] });

    expect(body).toEqual({ items: [{ red: 2 }] });
  });

  it('rejects with an update message when no array contains the required field', async () => {
    const request = requestWithResponse(z.object({ color: colorSchema }), { color: 'green' });

    expect(await request.catch(describeError)).toBe('Update Shiftlark to see this.');
  });

  it('rejects with ConnectionError when the body is also malformed', async () => {
    const request = requestWithResponse(listSchema, { items: [{ color: 'green' }, 7] });

    await expect(request).rejects.toThrow(ConnectionError);
  });
});
