const teardowns: (() => Promise<void>)[] = [];

/** Runs `teardown` after the current test. */
export function addTeardown(teardown: () => Promise<void>): void {
  teardowns.push(teardown);
}

export async function runTeardowns(): Promise<void> {
  for (const teardown of teardowns.splice(0)) await teardown();
}
