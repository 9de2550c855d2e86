/** Lets the screen catalogue visit every route without reloading the page. */
export interface AppControls {
  /**
   * Mounts a new instance of the route, above the stack's first route or in
   * place of it. Returns false if a form with unsaved input prevented that.
   */
  openRoute(name: string, params: object | undefined): boolean;
  isFetching(): Promise<boolean>;
  clearQueryCache(): Promise<void>;
}

declare global {
  interface Window {
    appControls: AppControls;
  }
}
