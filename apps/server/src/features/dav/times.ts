import { SECOND } from '@docvault/protocol';

const [EARLIEST, LATEST] = [Date.parse('0000-01-01T00:00:00Z'), Date.parse('9999-12-31T23:59:59Z')];

/** Seconds since 1970 or an HTTP date. Undefined unless the API could write it too. */
export function parseTime(text: string): number | undefined {
  const time = /^\s*-?\d+(\.\d+)?\s*$/.test(text)
    ? Math.round(Number(text) * SECOND)
    : Date.parse(text);
  return time >= EARLIEST && time <= LATEST ? time : undefined;
}

export const httpDate = (time: number): string => new Date(time).toUTCString();
