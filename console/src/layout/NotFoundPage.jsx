import SearchOffOutlined from '@mui/icons-material/SearchOffOutlined';
import { Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage() {
  return (
    <EmptyState
      Icon={SearchOffOutlined}
      title="Page not found"
      message="Check the address, or pick a page from the menu."
      action={
        <Button component={Link} to="/">
          Go to Home
        </Button>
      }
    />
  );
}
