import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Photo } from '../../../components/ui/Photo';
import { createStyleHook } from '../../../theme/createStyleHook';

export function RequestedSpace({ listing: { title, photos, spaceType, widthFt, lengthFt } }) {
  const styles = useStyles();
  return (
    <ListGroup>
      <ListRow
        leading={<Photo photo={photos[0]} isThumbnail style={styles.photo} />}
        title={title}
        subtitle={`${SPACE_TYPE_LABELS[spaceType]} · ${formatDimensions({ widthFt, lengthFt })}`}
      />
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  photo: { width: 64, height: 64, borderRadius: radii.md },
}));
