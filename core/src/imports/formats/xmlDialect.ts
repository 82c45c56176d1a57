import type { ParsedActivity } from './parsedActivity';
import type { XmlElementHandler } from './xmlElements';

/** Collects the activities of one XML format from the elements of one file. */
export interface XmlDialect extends XmlElementHandler {
  listActivities(): ParsedActivity[];
}
