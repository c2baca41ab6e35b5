export interface EmailMessage {
  /** Recipients, who are hidden from each other. */
  bccRecipients: string[];
  subject: string;
  body: string;
}

/** RFC 6068 requires `%20` for a space, which URLSearchParams would encode as `+`. */
export function createMailtoUrl({ bccRecipients, subject, body }: EmailMessage): string {
  const bcc = bccRecipients.map(encodeURIComponent).join(',');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:?bcc=${bcc}&subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export function createSmsUrl(phoneNumber: string, body: string): string {
  return `sms:${phoneNumber.replace(/[^\d+]/g, '')}?body=${encodeURIComponent(body)}`;
}
