export interface SharePort {
  /** Opens the system share sheet. Rejects if the sheet cannot be shown. */
  shareText(text: string): Promise<void>;
}
