/* eslint-disable @typescript-eslint/no-require-imports -- Each entry runs only on its platform. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/entry');
else require('./device/entry');
