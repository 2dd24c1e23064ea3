import * as Linking from 'expo-linking';
import { showToast } from '../overlay/Toast';

export async function launchUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast('No app on this phone can open that.', { tone: 'bad' });
  }
}
