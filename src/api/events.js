export const postEvent = (httpClient, event, props) => httpClient.post('/events', { event, props });
