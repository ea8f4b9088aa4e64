const MAX_ENTRY_COUNT = 100;

export interface OutboxEntry {
  channel: 'email' | 'sms' | 'push';
  to: string;
  subject: string;
  text: string;
}

/** The latest messages that the development server sent, newest first. */
export class Outbox {
  entries: OutboxEntry[] = [];

  constructor(private readonly onEntry?: (entry: OutboxEntry) => void) {}

  addEntry(entry: OutboxEntry): void {
    this.entries = [entry, ...this.entries].slice(0, MAX_ENTRY_COUNT);
    this.onEntry?.(entry);
  }
}
