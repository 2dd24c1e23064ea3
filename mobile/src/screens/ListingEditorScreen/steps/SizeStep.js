import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { View } from 'react-native';
import { LengthField } from '../../../components/form/LengthField';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Section } from '../../../components/ui/Section';
import { SpaceDrawing } from '../components/SpaceDrawing';
import { SpotCountField } from '../components/SpotCountField';
import { useStyles } from '../ListingEditorScreen.styles';

export function SizeStep({ editor }) {
  const styles = useStyles();
  const bindField = (name) => ({ name, control: editor.control, rule: LISTING_RULES[name] });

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
        hint="Leave it blank if there’s no roof."
      />
      <Section
        title="Entrance"
        description="The tightest door or gate on the way in. It tells renters what will fit."
      >
        <View style={styles.columns}>
          <LengthField
            {...bindField('entranceWidthFt')}
            label="Width"
            aria-label="Entrance width"
            isOptional
            style={styles.column}
          />
          <LengthField
            {...bindField('entranceHeightFt')}
            label="Height"
            aria-label="Entrance height"
            isOptional
            style={styles.column}
          />
        </View>
      </Section>
      <SpotCountField editor={editor} />
    </>
  );
}
