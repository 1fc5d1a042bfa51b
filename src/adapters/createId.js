import { getRandomValues } from 'expo-crypto';

import { createIdGenerator } from './createIdGenerator.js';

export const createId = createIdGenerator(getRandomValues);
