import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { setStoredItem, useStoredItem } from '../../session/storedItemStore';
import { SubmitBar } from '../form/SubmitBar';
import { Sheet } from '../overlay/Sheet';
import { Button } from '../ui/Button';
import { ItemFields } from './ItemFields';
import { findItemProblem, parseItem, toItemValues } from './itemForm';

/** The "What are you storing?" sheet. It edits the item of `useStoredItem`. */
export function StoredItemPicker({ isVisible, onClose }) {
  const storedItem = useStoredItem();
  const form = useForm({ mode: 'onTouched', defaultValues: toItemValues(storedItem) });
  const values = useWatch({ control: form.control });
  const { reset } = form;

  // Input survives closing the sheet, until the item changes here or on another screen.
  useEffect(() => {
    reset(toItemValues(storedItem));
  }, [storedItem, reset]);

  function saveItem(item) {
    onClose();
    setStoredItem(item);
  }

  return (
    <Sheet
      title="What are you storing?"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <SubmitBar
          label="Done"
          missing={findItemProblem(values)}
          leading={
            storedItem && (
              <Button label="Clear" variant="secondary" onPress={() => saveItem(null)} />
            )
          }
          onPress={() => saveItem(parseItem(values))}
        />
      }
    >
      <ItemFields form={form} isCollapsible />
    </Sheet>
  );
}
