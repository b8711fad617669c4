/** An error whose message is written for the user. */
export class Refusal extends Error {}
