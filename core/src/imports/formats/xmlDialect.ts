import type { ParsedActivity } from './parsedActivity';

/** Receives the elements of one XML format. Names are in lower case, without a namespace prefix. */
export interface XmlDialect {
  openElement(name: string, attributes: Record<string, string>): void;
  /** `text` is the content after the element's last child. */
  closeElement(name: string, text: string, parentName: string): void;
  listActivities(): ParsedActivity[];
}
