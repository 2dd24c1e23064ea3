import { REVIEW_RULES, REVIEW_WINDOW_DAYS } from '@stowhood/domain/review-rules';
import { useForm, useWatch } from 'react-hook-form';
import { useBooking } from '../../api/bookings';
import { useCreateReview } from '../../api/reviews';
import { getCounterparty } from '../../components/bookings/bookingPresentation';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitBar } from '../../components/form/SubmitBar';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { StarsInput } from '../../components/ui/Stars';
import { Text } from '../../components/ui/Text';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { createStyleHook } from '../../theme/createStyleHook';

const STAR_LABELS = ['Tap a star', 'Terrible', 'Poor', 'Okay', 'Good', 'Excellent'];
const PLACEHOLDER_BY_ROLE = {
  renter: 'Was the space as described? Was it easy to get in?',
  host: 'Did they follow your rules? How did they leave the space?',
};

export function WriteReviewScreen({ navigation, route }) {
  const styles = useStyles();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const createReview = useCreateReview(bookingId);
  const form = useForm({ mode: 'onTouched', defaultValues: { stars: 0, text: '' } });
  const { stars, text } = useWatch({ control: form.control });
  const allowLeaving = useConfirmDiscard(stars > 0 || text !== '');

  const submitReview = form.handleSubmit((review) => {
    createReview.mutate(review, {
      onSuccess() {
        showToast('Thanks for your review!');
        allowLeaving();
        navigation.goBack();
      },
    });
  });

  function renderForm(booking) {
    const { displayName, photoUrl } = getCounterparty(booking);
    return (
      <>
        <Card style={styles.rating}>
          <Avatar name={displayName} photoUrl={photoUrl} size={64} />
          <Text role="heading" variant="headline" align="center">
            How was renting {booking.role === 'host' ? 'to' : 'from'} {displayName}?
          </Text>
          <StarsInput value={stars} onChange={(value) => form.setValue('stars', value)} />
          <Text aria-live="polite" variant="label" tone={stars > 0 ? 'default' : 'quiet'}>
            {STAR_LABELS[stars]}
          </Text>
        </Card>
        <FormTextField
          control={form.control}
          name="text"
          rule={REVIEW_RULES.text}
          placeholder={PLACEHOLDER_BY_ROLE[booking.role]}
          isOptional
          multiline
        />
        <Notice
          icon="eye-off"
          message={`Reviews become public once you’ve both written one, or ${REVIEW_WINDOW_DAYS} days after the rental. They can’t be edited.`}
        />
      </>
    );
  }

  return (
    <Screen
      title="Review"
      footer={
        query.data && (
          <SubmitBar
            label="Submit review"
            missing={stars > 0 ? undefined : 'Choose a rating to continue.'}
            error={createReview.error}
            isLoading={createReview.isPending}
            onPress={submitReview}
          />
        )
      }
    >
      <QueryState query={query}>{renderForm}</QueryState>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  rating: { alignItems: 'center', paddingVertical: spacing.xl },
}));
