import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { useState } from 'react';
import { View } from 'react-native';
import { getPreviewPhoto } from '../../../components/form/PhotoUploadGrid/PhotoTile';
import { PhotoViewer } from '../../../components/overlay/PhotoViewer';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Photo } from '../../../components/ui/Photo';
import { Section } from '../../../components/ui/Section';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export function PreviewSummary({ listing, photoItems, titleAction, priceAction }) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);
  const { title, spaceType, locality, monthlyPriceCents: priceCents } = listing;
  const photos = photoItems.map(getPreviewPhoto);

  return (
    <Card isPadded={false}>
      {photos.length > 0 && (
        <Touchable aria-label="View photos" onPress={() => setViewedIndex(0)}>
          <Photo photo={photos[0]} style={styles.cover} />
          {photos.length > 1 && (
            <Badge label={`1 / ${photos.length}`} tone="onScrim" style={styles.counter} />
          )}
        </Touchable>
      )}
      <View style={styles.body}>
        <Section
          title={title ?? 'No title yet'}
          description={[SPACE_TYPE_LABELS[spaceType], locality].filter(Boolean).join(' · ')}
          action={titleAction}
        />
        <Divider />
        <Section
          title={priceCents ? `${formatPrice(priceCents)} / month` : 'No price yet'}
          description={priceCents && `${formatPrice(buildQuote(priceCents).totalCents)} with fee`}
          action={priceAction}
        />
      </View>
      <PhotoViewer photos={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  cover: { width: '100%', aspectRatio: 16 / 10 },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
}));
