import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { PhotoUploadGrid } from '../../../components/form/PhotoUploadGrid';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Chip } from '../../../components/ui/Chip';
import { PublicTextField } from '../components/PublicTextField';
import { useStyles } from '../ListingEditorScreen.styles';

function suggestTitle({ spaceType, widthFt, lengthFt }, locality) {
  if (!spaceType || !widthFt || !lengthFt) return undefined;
  const title = `${formatDimensions({ widthFt, lengthFt })} ${SPACE_TYPE_LABELS[spaceType].toLowerCase()}`;
  return locality ? `${title} in ${locality.split(',')[0]}` : title;
}

export function PhotosStep({ editor }) {
  const styles = useStyles();
  const { uploads, values, fields, listing, setValues } = editor;
  const suggestedTitle = values.title === '' && suggestTitle(fields, listing?.locality);

  return (
    <>
      <ScreenIntro
        title="Show it off"
        message="Photograph the empty space and the way in. Leave your house number out of the picture."
      />
      <PhotoUploadGrid
        uploads={uploads}
        hasCover
        hint={
          uploads.items.length > 1
            ? 'Hold and drag to reorder, or tap a photo.'
            : 'You need one photo to publish. We remove its location data.'
        }
      />
      <View style={styles.group}>
        <PublicTextField editor={editor} name="title" placeholder="Dry garage with alley access" />
        {suggestedTitle && (
          <View style={styles.chips}>
            <Chip
              icon="add"
              label={suggestedTitle}
              onPress={() => setValues({ title: suggestedTitle })}
            />
          </View>
        )}
      </View>
      <PublicTextField
        editor={editor}
        name="description"
        placeholder="What is the space like, and what fits well in it?"
        isOptional
        multiline
      />
    </>
  );
}
