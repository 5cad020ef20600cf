import { postEvent } from '../api/events.js';

export const createAnalytics = (httpClient) => ({
  track: async (event, props = {}) => {
    try {
      await postEvent(httpClient, event, props);
    } catch {
      // Analytics is best effort: a failed event is neither retried nor reported.
    }
  },
});
