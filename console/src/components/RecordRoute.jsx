import { useResourceContext } from 'react-admin';
import { useParams } from 'react-router-dom';
import { RecordLoader } from './RecordLoader';

/** Renders `View` with the record that the route names. */
export function RecordRoute({ View }) {
  const { id } = useParams();
  const resource = useResourceContext();
  return (
    <RecordLoader key={id} resource={resource} id={id}>
      {(record) => <View record={record} />}
    </RecordLoader>
  );
}
