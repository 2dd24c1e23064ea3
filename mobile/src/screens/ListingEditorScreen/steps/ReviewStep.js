import { useFocusEffect } from '@react-navigation/native';
import { ADDRESS_DISCLOSURE_WARNING, disclosesAddress } from '@stowhood/domain/address-disclosure';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { useCallback } from 'react';
import { useMeQuery } from '../../../api/me';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { RenterPreview } from '../components/RenterPreview';
import { findStepOfField } from '../editorSteps';
import { usePublishBlockers } from '../usePublishBlockers';

const PUBLIC_TEXT_FIELDS = ['title', 'description', 'accessNotes', 'houseRules'];

export function ReviewStep({ editor }) {
  const { values, isPublished, openStep } = editor;
  const blockers = usePublishBlockers(editor);
  const disclosingFields = PUBLIC_TEXT_FIELDS.filter((field) =>
    disclosesAddress(values[field], values.address),
  );

  // Picks up the result when the host comes back from Verification.
  const { refetch: refetchUser } = useMeQuery();
  useFocusEffect(
    useCallback(() => {
      refetchUser();
    }, [refetchUser]),
  );

  return (
    <>
      <ScreenIntro title={isPublished ? 'Edit your listing' : 'One last look'} />
      {blockers.length > 0 && (
        <ListGroup title={isPublished ? 'Before you save' : 'Before you publish'}>
          {blockers.map((blocker, index) => (
            <ListRow key={index} {...blocker} />
          ))}
        </ListGroup>
      )}
      {disclosingFields.map((field) => (
        <Notice
          key={field}
          tone="caution"
          title={LISTING_RULES[field].label}
          message={ADDRESS_DISCLOSURE_WARNING}
          action={{ label: 'Change it', onPress: () => openStep(findStepOfField(field)) }}
        />
      ))}
      <Section title="What renters will see">
        <RenterPreview editor={editor} />
      </Section>
    </>
  );
}
