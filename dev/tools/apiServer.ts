/** A running Django server or stand-in, as seen by a test. */
export interface ApiServer extends AsyncDisposable {
  url: string;
  /** Resolves to a code for `email` that no earlier call has returned, once it has been sent. */
  receiveCode(email: string): Promise<string>;
}
