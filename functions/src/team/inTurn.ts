const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs this instance's transactions on one invitation one after another. A hall that scans one QR code
 * would otherwise deadlock on its document until the retries ran out. The transaction still guards the count.
 */
export function inTurn<Result>(code: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(code) ?? Promise.resolve()).then(work, work);
  lastInLine.set(code, turn);
  return turn.finally(() => {
    if (lastInLine.get(code) === turn) lastInLine.delete(code);
  });
}
