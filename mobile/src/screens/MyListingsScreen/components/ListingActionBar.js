import { View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useStyles } from '../MyListingsScreen.styles';
import { useOwnListingActions } from '../useOwnListingActions';

export function ListingActionBar({ listing }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const actions = useOwnListingActions(listing);
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: actions.isPending,
    style: [styles.action, !isNarrow && styles.equalWidth],
  };

  return (
    <View style={styles.actions}>
      <Button
        label={listing.status === 'draft' ? 'Finish listing' : 'Edit'}
        onPress={actions.editListing}
        {...buttonProps}
      />
      {listing.status === 'active' && (
        <Button label="Pause" onPress={actions.pauseListing} {...buttonProps} />
      )}
      {listing.status === 'paused' && !listing.takedownReason && (
        <Button label="Resume" onPress={actions.resumeListing} {...buttonProps} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        variant="outlined"
        isDisabled={actions.isPending}
        onPress={actions.openMenu}
      />
    </View>
  );
}
