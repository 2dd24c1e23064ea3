import WarehouseOutlined from '@mui/icons-material/WarehouseOutlined';
import { Avatar } from '@mui/material';
import { RecordLink } from '../components/RecordLink';
import { TwoLines } from '../components/TwoLines';
import { TONE_STYLES } from '../theme/themes';

export function getListingTitle({ title }) {
  return title ?? 'Untitled draft';
}

/** A link with a listing's cover photo, to the listing or to a booking of it. */
export function ListingCell({ resource, id, photo, title, subtitle }) {
  return (
    <RecordLink
      resource={resource}
      id={id}
      sx={{ display: 'flex', alignItems: 'center', gap: 1.5 }}
    >
      <Avatar
        alt=""
        src={photo?.thumbnailUrl}
        sx={{ ...TONE_STYLES.neutral, width: 52, borderRadius: '10px' }}
      >
        <WarehouseOutlined fontSize="small" />
      </Avatar>
      <TwoLines title={title} subtitle={subtitle} />
    </RecordLink>
  );
}
