/** A font or library that ships in the app. */
export interface Work {
  name: string;
  licence: string;
  /** The lines above the licence's terms, which name the holders. */
  copyright: string;
  /** An index into the shared terms, or null where the package comes with none. */
  terms: number | null;
}
