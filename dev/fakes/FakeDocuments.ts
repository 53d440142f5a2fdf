import type { DocumentService } from '@shiftlark/frontend/src/services/pay/DocumentService';

export class FakeDocuments implements DocumentService {
  deleteAllFiles = (): void => undefined;
}
