import { hasHouseNumber } from '@stowhood/domain/address-disclosure';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Notice } from '../../../components/ui/Notice';
import { AddressSuggestions } from '../components/AddressSuggestions';
import { LocationPreview } from '../components/LocationPreview';
import { PinSheet } from '../components/PinSheet';

const LEADING_HOUSE_NUMBER = /^\s*(\d+[a-z]?)\s/i;

/** A street's label takes the typed house number. An area's label never replaces what was typed. */
function completeAddress(typedAddress, { label, precision }) {
  if (precision === 'address') return label;
  const [, houseNumber] = typedAddress.match(LEADING_HOUSE_NUMBER) ?? [];
  return precision === 'street' && houseNumber ? `${houseNumber} ${label}` : typedAddress;
}

export function LocationStep({ editor }) {
  const { control, values, listing, setValues, autosaveDraft } = editor;
  const pin = values.lat === null ? null : { lat: values.lat, lng: values.lng };
  const [previousPin, setPreviousPin] = useState(null);
  const [pinSheet, setPinSheet] = useState({ isVisible: false });

  // A changed address may be another place, so its pin must be confirmed again.
  function handleAddressChange(address) {
    if (pin) setPreviousPin(pin);
    setValues({ address, lat: null, lng: null });
  }

  function confirmPin({ lat, lng }, address = values.address) {
    setValues({ address, lat, lng });
    autosaveDraft({ lat, lng });
    closePinSheet();
  }

  function selectPlace(place) {
    Keyboard.dismiss();
    const address = completeAddress(values.address, place);
    if (place.precision === 'address') confirmPin(place, address);
    else setPinSheet({ isVisible: true, place, address });
  }

  function closePinSheet() {
    setPinSheet((current) => ({ ...current, isVisible: false }));
  }

  return (
    <>
      <ScreenIntro title="Where is it?" message="Only approved renters see this." />
      <FormTextField
        control={control}
        name="address"
        rule={LISTING_RULES.address}
        icon="location-outline"
        placeholder="Number, street, city and ZIP"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={handleAddressChange}
      />
      {pin && !hasHouseNumber(values.address) && (
        <Notice
          tone="caution"
          message="Add the house number and street, so your renter can find you."
        />
      )}
      {pin ? (
        <LocationPreview
          pin={pin}
          savedListing={listing}
          onAdjustPin={() => selectPlace({ ...pin, precision: 'pin' })}
        />
      ) : (
        <AddressSuggestions
          address={values.address}
          previousPin={previousPin}
          onSelectPlace={selectPlace}
          onKeepPin={() => confirmPin(previousPin)}
        />
      )}
      {pinSheet.place && (
        <PinSheet
          place={pinSheet.place}
          isVisible={pinSheet.isVisible}
          onConfirm={(point) => confirmPin(point, pinSheet.address)}
          onClose={closePinSheet}
        />
      )}
    </>
  );
}
