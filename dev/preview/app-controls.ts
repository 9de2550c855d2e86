/** Lets the screen catalogue visit every route without reloading the page. */
export interface AppControls {
  /**
   * Mounts a new instance of the route, above the stack's first route or in
   * place of it. Returns false if a form with unsaved input prevented that.
   */
  openRoute(name: string, params: object | undefined): boolean;
  /** The routes of the stack, and of the tabs if they are mounted. */
  listRouteNames(): string[];
  isFetching(): Promise<boolean>;
  clearQueryCache(): Promise<void>;
}

declare global {
  interface Window {
    appControls: AppControls;
  }
}
