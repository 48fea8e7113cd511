/** The rejection handler of a call whose failure needs no response. */
export function ignoreError(): void {}
