import { COMMON_OBJECTS, estimateAreaSqFt, MAX_OBJECT_COUNT } from '@stowhood/domain/item-presets';
import { formatArea } from '@stowhood/domain/typed-numbers';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Stepper } from '../form/Stepper';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

// Objects under this volume come by the dozen, so they are counted in fives.
const SMALL_OBJECT_CU_FT = 5;

export function ObjectCountFields({ form, category }) {
  const { field } = useController({ control: form.control, name: 'objectCounts' });
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = field.value;
  const areaSqFt = estimateAreaSqFt(counts);
  const otherObjects = COMMON_OBJECTS.filter((object) => object.category !== category);
  const visibleObjects = [
    ...COMMON_OBJECTS.filter((object) => object.category === category),
    ...otherObjects.filter(({ id }) => isExpanded || id in counts),
  ];

  return (
    <Section title="How much is there?">
      <Notice
        icon="resize"
        title={
          areaSqFt > 0 ? `You need about ${formatArea(areaSqFt)}` : 'A rough count gives a size'
        }
      />
      {visibleObjects.map(({ id, label, volumeCuFt }) => (
        <Stepper
          key={id}
          label={label}
          value={counts[id] ?? 0}
          min={0}
          max={MAX_OBJECT_COUNT}
          step={volumeCuFt < SMALL_OBJECT_CU_FT ? 5 : 1}
          onChange={(count) => field.onChange({ ...counts, [id]: count })}
        />
      ))}
      {visibleObjects.length < COMMON_OBJECTS.length && (
        <Button
          label="Add other things"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
