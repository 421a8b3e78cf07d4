/** The part of a TanStack Query result that the shared loading and error states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}
