import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { takePendingPath } from './linking';

/** Opens the link that had to wait for sign-in. */
export function PendingLinkOpener() {
  const linkTo = useLinkTo();

  useEffect(() => {
    const path = takePendingPath();
    if (path) linkTo(path);
  }, [linkTo]);

  return null;
}
