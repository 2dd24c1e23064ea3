import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/overlay/Toast';
import { useDialog } from '../../components/overlay/useDialog';

const ACTION_BY_ERROR_CODE = {
  listing_has_rentals: {
    title: 'This space is rented',
    label: 'View rental',
    routeName: 'RentalDetail',
  },
  listing_taken_down: {
    title: 'This space was taken down',
    label: 'Contact support',
    routeName: 'Support',
  },
  verification_required: {
    title: 'Verification needed',
    label: 'Get verified',
    routeName: 'Verification',
    params: { reason: 'publish' },
  },
  payout_account_required: {
    title: 'Payouts aren’t set up',
    label: 'Set up payouts',
    routeName: 'Earnings',
  },
};

/** Returns `explainRefusal(error)`, which shows why an action failed and links to the screen that resolves it. */
export function useRefusalDialog() {
  const navigation = useNavigation();
  const dialog = useDialog();

  return async function explainRefusal({ code, message, details }) {
    const action = ACTION_BY_ERROR_CODE[code];
    if (!action) {
      showToast(message, { tone: 'bad' });
      return;
    }
    const { title, label, routeName, params = details } = action;
    const isConfirmed = await dialog.confirm({
      title,
      message,
      confirmLabel: label,
      cancelLabel: 'Close',
    });
    if (isConfirmed) navigation.navigate(routeName, params);
  };
}
