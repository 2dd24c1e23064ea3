import { computeArea } from '@stowhood/domain/listing-rules';
import { AccessCard } from '../../../components/listing/AccessCard';
import { SpaceFactsCard } from '../../../components/listing/SpaceFactsCard';
import { StorageRulesCard } from '../../../components/listing/StorageRulesCard';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { findStepOfField } from '../editorSteps';
import { useStyles } from '../ListingEditorScreen.styles';
import { PreviewSummary } from './PreviewSummary';
import { PublicLocationMap } from './PublicLocationMap';

export function RenterPreview({ editor }) {
  const styles = useStyles();
  const { fields, uploads, listing: savedListing, openStep } = editor;
  const listing = { ...fields, areaSqFt: computeArea(fields), locality: savedListing?.locality };

  function buildEditAction(field, subject) {
    return {
      label: 'Edit',
      'aria-label': `Edit ${subject}`,
      style: styles.editButton,
      onPress: () => openStep(findStepOfField(field)),
    };
  }

  return (
    <>
      <PreviewSummary
        listing={listing}
        photoItems={uploads.items}
        titleAction={buildEditAction('title', 'photos, title and description')}
        priceAction={buildEditAction('monthlyPriceCents', 'price')}
      />
      <SpaceFactsCard listing={listing} action={buildEditAction('widthFt', 'size')} />
      <AccessCard listing={listing} action={buildEditAction('accessType', 'access')} />
      <StorageRulesCard listing={listing} action={buildEditAction('allowedItems', 'rules')} />
      <Card>
        <Section title="Location" action={buildEditAction('address', 'location')}>
          {fields.lat !== null && <PublicLocationMap pin={fields} savedListing={savedListing} />}
        </Section>
      </Card>
    </>
  );
}
