import type { Recording } from '@tornante/core/imports/recording';

/** Empty if the content is missing. A string is inserted as markup. */
export function formatElement(name: string, content: string | number | null | undefined): string {
  const isMissing = content === null || content === undefined || content === '';
  return isMissing || Number.isNaN(content) ? '' : `<${name}>${content}</${name}>`;
}

export function formatSampleTime({ startAt }: Recording, tSec: number): string {
  return new Date(Date.parse(startAt) + 1000 * tSec).toISOString();
}

export function encodeXmlDocument(lines: string[]): Uint8Array {
  return new TextEncoder().encode(['<?xml version="1.0" encoding="UTF-8"?>', ...lines].join('\n'));
}
