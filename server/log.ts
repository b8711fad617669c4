/**
 * The only log is of faults, and only their stack: a request would bring the sender's address,
 * and a database error's other fields can quote the message.
 */
export function logFault(what: string, fault: unknown): void {
  const { code, stack } = fault as NodeJS.ErrnoException;
  console.error(JSON.stringify({ time: Date.now(), what, code, stack }));
}
