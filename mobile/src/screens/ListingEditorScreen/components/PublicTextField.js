import { ADDRESS_DISCLOSURE_WARNING, disclosesAddress } from '@stowhood/domain/address-disclosure';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { View } from 'react-native';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/ui/Notice';
import { useStyles } from '../ListingEditorScreen.styles';

/** A text field that every member can read, with a warning when it holds the street address. */
export function PublicTextField({ editor, name, ...textFieldProps }) {
  const styles = useStyles();
  const { control, values } = editor;
  return (
    <View style={styles.group}>
      <FormTextField control={control} name={name} rule={LISTING_RULES[name]} {...textFieldProps} />
      {disclosesAddress(values[name], values.address) && (
        <Notice tone="caution" message={ADDRESS_DISCLOSURE_WARNING} />
      )}
    </View>
  );
}
