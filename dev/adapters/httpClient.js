import { createHttpClient } from '../../src/api/client';

export const httpClient = createHttpClient(process.env.EXPO_PUBLIC_DATA_HOST_URL);
