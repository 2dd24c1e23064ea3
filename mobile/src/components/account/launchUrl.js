import * as Linking from 'expo-linking';
import { showToast } from '../overlay/Toast';

export async function launchUrl(url, failureMessage = 'No app on this phone can open that.') {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(failureMessage, { tone: 'bad' });
  }
}
