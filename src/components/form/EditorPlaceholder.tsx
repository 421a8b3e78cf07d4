import type { QueryState } from '../../types/query';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';

/** The loading and error states of an editor whose record has not arrived. */
export function EditorPlaceholder({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}) {
  return (
    <Screen hasCloseButton title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
