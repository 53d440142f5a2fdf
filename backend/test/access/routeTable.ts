import { ACCOUNT_ROWS } from './accountRows';
import { CONNECTOR_ROWS } from './connectorRows';
import { COVER_ROWS } from './coverRows';
import { READ_ROWS } from './readRows';
import { REQUEST_ROWS } from './requestRows';
import { WRITE_ROWS } from './writeRows';

interface RouteRow {
  /** The method and the path pattern, as registered. A route may have several rows. */
  route: string;
  /** By caller. */
  statuses: Record<string, number>;
  /** Builds a valid request. The bad-input test replaces its values, so include optional ones. */
  buildRequest?: (records) => { params?: object; query?: object; body?: object };
  /** The values of a valid cursor, for a list that has pages. */
  cursor?: object;
  /** The only callers whose response holds the marker. Every GET needs it. */
  visibleTo?: string[];
  /** Text that shows that a response holds the owner's record. The default is the owner's id. */
  getMarker?: (records) => string;
}

/**
 * Unless a row says otherwise, a suspended manager counts as anonymous, a departed one as a colleague,
 * and one of another location as one of another business.
 */
function addDefaultStatuses({ statuses, ...row }: RouteRow): RouteRow {
  const defaultStatuses = {
    suspended: statuses.anonymous,
    departed: statuses.colleague,
    otherLocationManager: statuses.otherManager,
  };
  return { ...row, statuses: { ...defaultStatuses, ...statuses } };
}

export const ROUTE_TABLE: RouteRow[] = [
  ...ACCOUNT_ROWS,
  ...READ_ROWS,
  ...WRITE_ROWS,
  ...CONNECTOR_ROWS,
  ...REQUEST_ROWS,
  ...COVER_ROWS,
].map(addDefaultStatuses);
