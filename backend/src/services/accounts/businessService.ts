import { findTimezoneCountry } from '@shiftlark/domain/country';
import type { Business, BusinessUpdate, NewBusiness } from '@shiftlark/domain/schemas/business';
import { eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { businesses } from '../../models/businesses';
import { CONNECTOR_CALLER } from '../access/caller';
import type { BusinessContext, RequestContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';
import { generateConnectorKey, hashSecret } from './secrets';

export interface ConnectorCredentials {
  businessId: string;
  code: string;
  connectorKey: string;
}

export async function createBusiness(
  database: Database,
  newBusiness: NewBusiness,
): Promise<ConnectorCredentials> {
  const connectorKey = generateConnectorKey();
  const [business] = await database
    .insert(businesses)
    .values({
      ...findTimezoneCountry(newBusiness.timezone),
      ...newBusiness,
      connectorKeyHash: hashSecret(connectorKey),
    })
    .onConflictDoNothing({ target: businesses.code })
    .returning();
  if (!business)
    throw new ConflictError('code_in_use', `code ${newBusiness.code} is already in use`);
  return { businessId: business.id, code: business.code, connectorKey };
}

export async function rotateConnectorKey(
  database: Database,
  code: string,
): Promise<ConnectorCredentials> {
  const connectorKey = generateConnectorKey();
  const [business] = await database
    .update(businesses)
    .set({ connectorKeyHash: hashSecret(connectorKey) })
    .where(eq(businesses.code, code))
    .returning();
  if (!business) throw new NotFoundError('Business', code);
  return { businessId: business.id, code, connectorKey };
}

/** Returns the context of the business that owns `connectorKey`, and sets its `connectorLastSeen`. */
export async function authenticateConnector(
  context: RequestContext,
  connectorKey: string,
): Promise<BusinessContext | undefined> {
  const [business] = await context.database
    .update(businesses)
    .set({ connectorLastSeen: context.now.toISOString() })
    .where(eq(businesses.connectorKeyHash, hashSecret(connectorKey)))
    .returning();
  return business && { ...context, business, caller: CONNECTOR_CALLER };
}

export async function updateBusiness(
  { database, business }: BusinessContext,
  update: BusinessUpdate,
): Promise<Business> {
  if (Object.keys(update).length > 0) {
    await database.update(businesses).set(update).where(eq(businesses.id, business.id));
  }
  return { ...business, ...update };
}
