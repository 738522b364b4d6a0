import { Share } from 'react-native';

/** A link belongs in `message`, because Android drops the `url` field. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
