import { Share } from 'react-native';

import { shareText } from './shareText';

it('passes the link inside the message, with no url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const message = 'Join my plan: https://seenthere.example/join/ABCDEFGHJK';

  await shareText(message);

  expect(share).toHaveBeenCalledWith({ message });
});
