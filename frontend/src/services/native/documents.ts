import type { DocumentService } from '../pay/DocumentService';

export const nativeDocuments: DocumentService = { deleteAllFiles: () => undefined };
