import { listWeatherWarnings } from '@stowhood/domain/item-rules';
import { ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { useState } from 'react';
import { ItemRow } from '../../../components/items/ItemRow';
import { SpacePlan } from '../../../components/items/SpacePlan';
import { StoredItemPicker } from '../../../components/items/StoredItemPicker';
import { WarningList } from '../../../components/items/WarningList';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useStoredItem } from '../../../session/storedItemStore';

export function FitCard({ listing }) {
  const item = useStoredItem();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isAllowed = listing.allowedItems.includes(item?.itemCategory);
  const openPicker = () => setIsPickerVisible(true);
  const changeAction = {
    label: 'Change',
    'aria-label': 'Change what you’re storing',
    onPress: openPicker,
  };

  return (
    <Card>
      <Section title="Will it fit?" action={item && changeAction}>
        {item && <ItemRow item={item} />}
        <SpacePlan space={listing} item={isAllowed ? item : null} />
        {isAllowed && <WarningList warnings={listWeatherWarnings(item.itemCategory, listing)} />}
        {item && !isAllowed && (
          <Notice
            tone="caution"
            title="Not allowed in this space"
            message={`The host hasn’t allowed “${ITEM_CATEGORY_LABELS[item.itemCategory]}” here.`}
          />
        )}
        {!item && (
          <Button
            label="Try it with your things"
            icon="cube-outline"
            variant="secondary"
            size="small"
            onPress={openPicker}
          />
        )}
      </Section>
      <StoredItemPicker isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)} />
    </Card>
  );
}
