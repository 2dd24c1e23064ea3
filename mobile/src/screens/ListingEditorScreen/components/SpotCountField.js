import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { parseCount } from '@stowhood/domain/typed-numbers';
import { TypedNumberField } from '../../../components/form/TypedNumberField';
import { IconButton } from '../../../components/ui/IconButton';
import { useStyles } from '../ListingEditorScreen.styles';

const RULE = LISTING_RULES.spotCount;

export function SpotCountField({ editor }) {
  const styles = useStyles();
  const { control, fields, listing, setValues } = editor;
  const minCount = Math.max(RULE.min, listing?.takenSpotCount ?? 0);
  const spotCount = fields.spotCount ?? 0;
  const setSpotCount = (count) => setValues({ spotCount: String(count) });

  return (
    <TypedNumberField
      control={control}
      name="spotCount"
      rule={{ ...RULE, min: minCount }}
      parse={parseCount}
      label="Identical spots"
      hint="Each spot has this size and is rented separately."
      inputMode="numeric"
      inputStyle={styles.countInput}
      leading={
        <IconButton
          icon="remove"
          label="Fewer spots"
          tone="accent"
          isDisabled={spotCount <= minCount}
          onPress={() => setSpotCount(spotCount - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label="More spots"
          tone="accent"
          isDisabled={spotCount >= RULE.max}
          onPress={() => setSpotCount(spotCount + 1)}
        />
      }
    />
  );
}
