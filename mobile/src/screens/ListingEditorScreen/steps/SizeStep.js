import { hasRoof } from '@stowhood/domain/listing-options';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { useWindowDimensions, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { LengthField } from '../../../components/form/LengthField';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { SpaceDrawing } from '../components/SpaceDrawing';
import { SpotCountField } from '../components/SpotCountField';
import { useStyles } from '../ListingEditorScreen.styles';

// Room for a value such as 10'6" beside its suffix, at the default text size.
const ENTRANCE_FIELD_WIDTH = 150;

export function SizeStep({ editor }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const bindField = (name) => ({ name, control: editor.control, rule: LISTING_RULES[name] });
  const bindEntranceField = (name) => ({
    ...bindField(name),
    label: null,
    'aria-label': LISTING_RULES[name].label,
    isOptional: true,
    style: [styles.entranceField, { width: ENTRANCE_FIELD_WIDTH * fontScale }],
  });

  return (
    <>
      <ScreenIntro title="How big is it?" message={'Type feet like 10.5, or 10\'6".'} />
      <SpaceDrawing space={editor.fields} />
      <View style={styles.columns}>
        <LengthField {...bindField('widthFt')} style={styles.column} />
        <LengthField {...bindField('lengthFt')} style={styles.column} />
      </View>
      <LengthField
        {...bindField('heightFt')}
        isOptional
        hint={
          hasRoof(editor.values)
            ? 'From the floor to the lowest beam or pipe.'
            : 'Leave it blank if there’s no roof.'
        }
      />
      <Field
        label="Entrance"
        isOptional
        hint="The tightest door or gate on the way in. It tells renters what will fit."
      >
        <View style={styles.columns}>
          <LengthField {...bindEntranceField('entranceWidthFt')} suffix="ft wide" />
          <LengthField {...bindEntranceField('entranceHeightFt')} suffix="ft high" />
        </View>
      </Field>
      <SpotCountField editor={editor} />
    </>
  );
}
