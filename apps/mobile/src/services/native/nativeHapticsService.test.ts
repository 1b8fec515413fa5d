import { notificationAsync } from 'expo-haptics';

import { nativeHapticsService } from './nativeHapticsService';

jest.mock('expo-haptics');

it('plays success feedback and ignores a device that cannot vibrate', () => {
  notificationAsync.mockRejectedValue(new Error('Haptics are unavailable'));

  nativeHapticsService.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
