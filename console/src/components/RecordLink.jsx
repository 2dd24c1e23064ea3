import { Link } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';

export function RecordLink({ resource, id, ...linkProps }) {
  return <Link component={RouterLink} to={`/${resource}/${id}`} {...linkProps} />;
}
