import { getBoundsCenter } from '@stowhood/domain/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlaceSuggestions } from '../../../api/places';
import { TextField } from '../../../components/form/TextField';
import { ModalLayer } from '../../../components/overlay/ModalLayer';
import { IconButton } from '../../../components/ui/IconButton';
import { createStyleHook } from '../../../theme/createStyleHook';
import { addRecentPlace } from '../searchStore';
import { PlaceMatches, PlaceShortcuts } from './PlaceLists';

const MAX_TEXT_LENGTH = 200;

/** The full-screen address search. Choosing a place moves `area`. */
export function PlaceSearch({ isVisible, area, onClose }) {
  const inputRef = useRef(null);
  return (
    <ModalLayer
      isVisible={isVisible}
      label="Search for a place"
      animationIn="fadeIn"
      animationOut="fadeOut"
      onClose={onClose}
      // Android opens no keyboard for an input that is focused before its modal window shows.
      onModalShow={() => inputRef.current?.focus()}
    >
      <PlaceSearchPanel inputRef={inputRef} area={area} onClose={onClose} />
    </ModalLayer>
  );
}

function PlaceSearchPanel({ inputRef, area, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [center] = useState(() => getBoundsCenter(area.bounds));
  const suggestions = usePlaceSuggestions(text, center);

  function changeText(nextText) {
    setText(nextText);
    setIsSubmitted(false);
  }

  function selectPlace(place) {
    addRecentPlace(place);
    area.showPlace(place);
    onClose();
  }

  function selectDeviceLocation() {
    onClose();
    area.showDeviceLocation();
  }

  // The Search key can be pressed before the suggestions for the typed text have arrived.
  const submittedPlace =
    isSubmitted && !suggestions.isSearching ? suggestions.places[0] : undefined;
  const handleSubmittedPlace = useEffectEvent(selectPlace);
  useEffect(() => {
    if (submittedPlace) handleSubmittedPlace(submittedPlace);
  }, [submittedPlace]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.panel, { paddingTop: insets.top }]}>
      <View style={styles.searchRow}>
        <IconButton icon="chevron-back" label="Back" onPress={onClose} />
        <TextField
          ref={inputRef}
          aria-label="Address, city or ZIP code"
          placeholder="Address, city or ZIP code"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => setIsSubmitted(true)}
          enterKeyHint="search"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_TEXT_LENGTH}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear the text"
                tone="quiet"
                onPress={() => changeText('')}
                style={styles.clearButton}
              />
            )
          }
          style={styles.field}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.results, { paddingBottom: insets.bottom }]}
      >
        {suggestions.hasQuery ? (
          <PlaceMatches text={text} suggestions={suggestions} onSelect={selectPlace} />
        ) : (
          <PlaceShortcuts onSelect={selectPlace} onSelectDeviceLocation={selectDeviceLocation} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  panel: { flex: 1, backgroundColor: colors.card },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
  field: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
  results: { paddingHorizontal: spacing.xs },
}));
