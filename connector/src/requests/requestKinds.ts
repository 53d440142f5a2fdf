import type { Business } from '@shiftlark/domain/schemas/business';
import {
  type EmployeeReference,
  type ExportedRequests,
  REQUEST_LIST_NAMES,
  type RequestListName,
} from '@shiftlark/domain/schemas/exportBatch';
import type { RequestEndReason } from '@shiftlark/domain/schemas/shiftRequest';

import {
  describeDetailChange,
  describeLeaveRequest,
  describeShiftRequest,
} from './requestDescriptions';

/** The fields that requests of every kind have. */
interface RequestRecord extends EmployeeReference {
  id: string;
  status: string;
  createdAt: string;
  /** Of the requests for one shift, only one can be approved. */
  shiftId?: string;
  endReason?: RequestEndReason | null;
  /** The manager who decided a shift request in the app. */
  decidedByName?: string | null;
}

type RecordsByListName = { [Name in RequestListName]: ExportedRequests[Name][number] };
type RequestLists = { [Name in RequestListName]: (RecordsByListName[Name] & RequestRecord)[] };

interface RequestKind {
  /** The text of the Kind column. */
  label: string;
  /** A decision is posted to `<path>/<id>/decision`. */
  path: string;
  approvedStatus: string;
  declinedStatus: string;
}

interface RequestKindDefinition<ExportedRecord> extends RequestKind {
  describeRecord: (record: ExportedRecord, business: Business) => string;
}

/** A request of any kind, as the `requests` file needs it in both directions. */
export interface EmployeeRequest extends RequestRecord {
  kind: RequestKind;
  description: string;
}

const REQUEST_KINDS: { [Name in RequestListName]: RequestKindDefinition<RecordsByListName[Name]> } =
  {
    detailChanges: {
      label: 'Detail change',
      path: '/connector/detail-changes',
      approvedStatus: 'accepted',
      declinedStatus: 'rejected',
      describeRecord: describeDetailChange,
    },
    shiftRequests: {
      label: 'Shift request',
      path: '/connector/shift-requests',
      approvedStatus: 'approved',
      declinedStatus: 'declined',
      describeRecord: describeShiftRequest,
    },
    leaveRequests: {
      label: 'Leave request',
      path: '/connector/leave-requests',
      approvedStatus: 'approved',
      declinedStatus: 'declined',
      describeRecord: describeLeaveRequest,
    },
  };

function listRequestsOfKind<Name extends RequestListName>(
  listName: Name,
  lists: RequestLists,
  business: Business,
): EmployeeRequest[] {
  const kind: RequestKindDefinition<RecordsByListName[Name]> = REQUEST_KINDS[listName];
  return lists[listName].map((record) => ({
    ...record,
    kind,
    description: kind.describeRecord(record, business),
  }));
}

export function listRequests(lists: RequestLists, business: Business): EmployeeRequest[] {
  return REQUEST_LIST_NAMES.flatMap((listName) => listRequestsOfKind(listName, lists, business));
}
