import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useStyles } from '../MyListingsScreen.styles';
import { useOwnListingActions } from '../useOwnListingActions';

export function ListingActionBar({ listing }) {
  const styles = useStyles();
  const actions = useOwnListingActions(listing);
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: actions.isPending,
    style: styles.action,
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
