import { mapValues } from 'es-toolkit';

// The status that each caller gets. The owner is the employee whose records the requests reference.

export const ANYONE = {
  anonymous: 200,
  owner: 200,
  colleague: 200,
  manager: 200,
  otherManager: 200,
  connector: 200,
  otherConnector: 200,
};

export const CALLER_NAMES = [
  ...Object.keys(ANYONE),
  'suspended',
  'departed',
  'otherLocationManager',
];

export const ANY_EMPLOYEE = { ...ANYONE, anonymous: 401, connector: 403, otherConnector: 403 };
export const OWN_BUSINESS = { ...ANY_EMPLOYEE, otherManager: 404 };
export const OWNER_OR_MANAGER = { ...OWN_BUSINESS, colleague: 404 };
export const OWNER_ONLY = { ...OWNER_OR_MANAGER, manager: 404 };

export const ANY_MANAGER = { ...ANY_EMPLOYEE, owner: 403, colleague: 403 };
export const OWN_MANAGER = { ...ANY_MANAGER, otherManager: 404 };

export const ANY_CONNECTOR = {
  ...ANYONE,
  anonymous: 401,
  owner: 403,
  colleague: 403,
  manager: 403,
  otherManager: 403,
};
export const OWN_CONNECTOR = { ...ANY_CONNECTOR, otherConnector: 404 };
/** A published row that references another business's employee is invalid input. */
export const OWN_PUBLISHER = { ...ANY_CONNECTOR, otherConnector: 400 };

/** For a route whose success has no body. */
export function expectNoContent(statuses) {
  return mapValues(statuses, (status) => (status === 200 ? 204 : status));
}
