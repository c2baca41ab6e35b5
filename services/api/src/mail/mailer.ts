export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /**
   * Resolves to `rejected` if the mail server permanently refuses the recipient. Throws
   * `ServiceUnavailableError` on any other failure.
   */
  send(message: MailMessage): Promise<'accepted' | 'rejected'>;
}
