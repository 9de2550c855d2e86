import { Card } from '../../parts/Card';
import { ErrorMessage } from '../../parts/ErrorMessage';
import { RecordRow, type RecordRowProps } from './RecordRow';

interface RecordListProps<Item> {
  title: string;
  /** The result of `useAdminQuery` for a list route. */
  query: { data?: { items: Item[] }; error: Error | null };
  emptyText: string;
  describeRecord(item: Item): RecordRowProps;
}

export function RecordList<Item extends { id: string }>({
  title,
  query,
  emptyText,
  describeRecord,
}: RecordListProps<Item>) {
  const items = query.data?.items;

  return (
    <Card title={title}>
      <ErrorMessage error={query.error} />
      {!items && !query.error && <p className="empty">Loading…</p>}
      {items?.length === 0 && <p className="empty">{emptyText}</p>}
      {items?.map(item => (
        <RecordRow key={item.id} {...describeRecord(item)} />
      ))}
    </Card>
  );
}
