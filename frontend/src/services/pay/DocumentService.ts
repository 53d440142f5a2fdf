export interface DocumentService {
  /** Deletes every PDF that the app has made. Sign-out calls it. */
  deleteAllFiles: () => void;
}
