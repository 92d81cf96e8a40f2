import Card from './Card';
import ListRow from './ListRow';

export default function RowCard({ tone, stripeTone, ...rowProps }) {
  return (
    <Card tone={tone} stripeTone={stripeTone} isCompact>
      <ListRow {...rowProps} />
    </Card>
  );
}
